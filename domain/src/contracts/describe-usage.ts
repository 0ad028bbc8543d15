import type { UsageContent } from '../documents';
import type { ContractSection } from './contract-description';
import { addVat } from './contract-totals';
import { createSection, describeTotals, type Locale } from './section-builders';

export function describeUsage(
  contract: UsageContent,
  locale: Locale,
): ContractSection[] {
  const { wording, terms, format } = locale;
  const { subject, endDate } = contract;
  return [
    createSection({
      key: 'subject',
      heading: wording.subject,
      facts: [
        { label: terms.objectType.parcel, value: subject.name },
        { label: wording.landUse, value: terms.landUseType[contract.useType] },
        { label: wording.area, value: format.hectares(subject.areaHa) },
      ],
      paragraphs: [wording.usageSubject],
    }),
    createSection({
      key: 'term',
      heading: wording.termAndRent,
      facts: [
        { label: wording.startDate, value: format.date(contract.startDate) },
        {
          label: wording.endDate,
          value: endDate ? format.date(endDate) : wording.openEnded,
        },
        {
          label: wording.rentInterval,
          value: terms.rentInterval[contract.rentInterval],
        },
        ...describeTotals(
          addVat(contract.rent, contract.vatRatePercent),
          contract,
          locale,
        ),
      ],
    }),
  ];
}
