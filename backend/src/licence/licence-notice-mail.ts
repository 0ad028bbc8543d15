import {
  createFormatter,
  type Language,
  type LicenceNoticeKind,
} from '@standbook/domain';
import type { MailContent } from '../mail/mail-layout';
import type { CompanyLicence } from './licence.service';

const TEXTS = {
  en: {
    increase: {
      heading: 'Licence increase',
      summary:
        'Your active forest area is now larger than on your last invoice. The licence grows with it, and you can keep working as usual.',
    },
    plannedReduction: {
      heading: 'Licence reduction planned',
      summary:
        'Your active forest area is now smaller than on your last invoice. If it stays so, the licence is reduced at the next renewal.',
    },
    whereToLook:
      'To see which areas changed, open Settings › Licence in the app.',
    activeArea: 'Active forest area',
    invoicedArea: 'Area invoiced',
    change: 'Change',
    lastInvoice: 'Last invoice',
    nextRenewal: 'Next renewal',
    note: 'You get this as an administrator. Further changes are combined into at most one notice of this kind a day.',
  },
  de: {
    increase: {
      heading: 'Lizenzerhöhung',
      summary:
        'Ihre aktive Waldfläche ist jetzt größer als auf der letzten Rechnung. Die Lizenz wächst mit, und Sie können wie gewohnt weiterarbeiten.',
    },
    plannedReduction: {
      heading: 'Lizenzreduzierung vorgemerkt',
      summary:
        'Ihre aktive Waldfläche ist jetzt kleiner als auf der letzten Rechnung. Bleibt es dabei, wird die Lizenz zur nächsten Verlängerung reduziert.',
    },
    whereToLook:
      'Welche Flächen sich geändert haben, sehen Sie in der App unter Einstellungen › Lizenz.',
    activeArea: 'Aktive Waldfläche',
    invoicedArea: 'Abgerechnete Fläche',
    change: 'Änderung',
    lastInvoice: 'Letzte Rechnung',
    nextRenewal: 'Nächste Verlängerung',
    note: 'Sie erhalten diese Nachricht als Administrator. Weitere Änderungen fassen wir in höchstens einem Hinweis dieser Art pro Tag zusammen.',
  },
} satisfies Record<Language, object>;

export function createNoticeMail(
  kind: LicenceNoticeKind,
  { company, activeHa, changeHa }: CompanyLicence,
  language: Language,
): MailContent {
  const texts = TEXTS[language];
  const { heading, summary } = texts[kind];
  const format = createFormatter(language);
  const dates = [
    { label: texts.lastInvoice, date: company.lastInvoiceDate },
    { label: texts.nextRenewal, date: company.nextRenewalDate },
  ];
  return {
    subject: `${heading}: ${company.name}`,
    heading,
    paragraphs: [summary, texts.whereToLook],
    facts: [
      { label: texts.activeArea, value: format.hectares(activeHa) },
      {
        label: texts.invoicedArea,
        value: format.hectares(company.lastInvoiceActiveHa ?? 0),
      },
      { label: texts.change, value: format.signedHectares(changeHa ?? 0) },
      ...dates.flatMap(({ label, date }) =>
        date ? { label, value: format.date(date) } : [],
      ),
    ],
    note: texts.note,
  };
}
