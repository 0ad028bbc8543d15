import {
  PASSWORD_RESET_LIFETIME_MINUTES,
  type Language,
} from '@standbook/domain';
import type { MailContent } from '../mail/mail-layout';

export function createPasswordResetMail(
  { code, url }: { code: string; url: string },
  language: Language,
): MailContent {
  switch (language) {
    case 'en':
      return {
        subject: 'Reset your Standbook password',
        heading: 'Choose a new password',
        paragraphs: [
          'Enter this code in the Standbook app, or tap the button on your phone.',
        ],
        code,
        action: { label: 'Choose a new password', url },
        note: `The code works once and for ${PASSWORD_RESET_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this e-mail: your password stays as it is.`,
      };
    case 'de':
      return {
        subject: 'Standbook-Passwort zurücksetzen',
        heading: 'Neues Passwort wählen',
        paragraphs: [
          'Geben Sie diesen Code in der Standbook-App ein, oder tippen Sie auf Ihrem Telefon auf die Schaltfläche.',
        ],
        code,
        action: { label: 'Neues Passwort wählen', url },
        note: `Der Code gilt einmal und ${PASSWORD_RESET_LIFETIME_MINUTES} Minuten lang. Falls Sie ihn nicht angefordert haben, ignorieren Sie diese E-Mail: Ihr Passwort bleibt unverändert.`,
      };
  }
}
