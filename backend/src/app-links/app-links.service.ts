import type { Language } from '@standbook/domain';
import type { AppContext } from '../context';
import { renderPage } from '../mail/mail-layout';

const APP_SCHEME = 'standbook';

/** The app's routes that take a `code` parameter. */
export const APP_LINK_SCREENS = ['join', 'reset-password'] as const;

interface AppLink {
  screen: (typeof APP_LINK_SCREENS)[number];
  code: string;
  language: Language;
}

interface PageTexts {
  headings: Record<AppLink['screen'], string>;
  instructions: Record<AppLink['screen'], string>;
  action: string;
  note: string;
}

const PAGE_TEXTS: Record<Language, PageTexts> = {
  en: {
    headings: {
      join: 'Accept your invitation',
      'reset-password': 'Choose a new password',
    },
    instructions: {
      join: 'On your phone, tap the button. Or open the app, choose “I have an invitation code” and enter:',
      'reset-password':
        'On your phone, tap the button. Or open the app, choose “Forgot it?”, then “I already have a code”, and enter:',
    },
    action: 'Open Standbook',
    note: 'Nothing happens? Install the Standbook app first, then come back to this page.',
  },
  de: {
    headings: {
      join: 'Einladung annehmen',
      'reset-password': 'Neues Passwort wählen',
    },
    instructions: {
      join: 'Tippen Sie auf Ihrem Telefon auf die Schaltfläche. Oder wählen Sie in der App „Ich habe einen Einladungscode“ und geben Sie ein:',
      'reset-password':
        'Tippen Sie auf Ihrem Telefon auf die Schaltfläche. Oder wählen Sie in der App „Vergessen?“, dann „Ich habe schon einen Code“, und geben Sie ein:',
    },
    action: 'Standbook öffnen',
    note: 'Es passiert nichts? Installieren Sie zuerst die Standbook-App und kehren Sie dann zu dieser Seite zurück.',
  },
};

/** Many mail clients do not open custom schemes, so mails link to a web page that does. */
export function createAppLinkUrl(
  { publicUrl }: AppContext,
  { screen, code, language }: AppLink,
): string {
  const query = new URLSearchParams({ code, language });
  return `${publicUrl}/open/${screen}?${query.toString()}`;
}

/** Does not look `code` up, so a mail scanner neither checks nor consumes it. */
export function renderAppLinkPage({ screen, code, language }: AppLink): string {
  const { headings, instructions, action, note } = PAGE_TEXTS[language];
  return renderPage(
    {
      subject: headings[screen],
      heading: headings[screen],
      paragraphs: [instructions[screen]],
      code,
      action: {
        label: action,
        url: `${APP_SCHEME}://${screen}?code=${encodeURIComponent(code)}`,
      },
      note,
    },
    language,
  );
}
