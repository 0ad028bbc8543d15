import {
  getRoleName,
  INVITATION_LIFETIME_DAYS,
  type Language,
  type Role,
} from '@standbook/domain';
import type { MailContent } from '../mail/mail-layout';

interface InvitationDetails {
  companyName: string;
  inviterName: string;
  role: Role;
  code: string;
  url: string;
}

export function createInvitationMail(
  { companyName, inviterName, role, code, url }: InvitationDetails,
  language: Language,
): MailContent {
  const roleName = getRoleName(role, language);
  switch (language) {
    case 'en':
      return {
        subject: `Join ${companyName} on Standbook`,
        heading: `Join ${companyName}`,
        paragraphs: [
          `${inviterName} has invited you with the role “${roleName}”.`,
          'Tap the button on your phone, or open the Standbook app, choose “I have an invitation code” and enter this code:',
        ],
        code,
        action: { label: 'Accept the invitation', url },
        note: `The code works once and for ${INVITATION_LIFETIME_DAYS} days. If you did not expect this invitation, you can ignore it.`,
      };
    case 'de':
      return {
        subject: `Einladung zu ${companyName} in Standbook`,
        heading: `Einladung zu ${companyName}`,
        paragraphs: [
          `${inviterName} hat Sie mit der Rolle „${roleName}“ eingeladen.`,
          'Tippen Sie auf Ihrem Telefon auf die Schaltfläche, oder öffnen Sie die Standbook-App, wählen Sie „Ich habe einen Einladungscode“ und geben Sie diesen Code ein:',
        ],
        code,
        action: { label: 'Einladung annehmen', url },
        note: `Der Code gilt einmal und ${INVITATION_LIFETIME_DAYS} Tage lang. Falls Sie keine Einladung erwartet haben, können Sie diese E-Mail ignorieren.`,
      };
  }
}
