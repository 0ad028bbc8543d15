import { createFormatter, type SupportRequest } from '@standbook/domain';
import type { Session } from '../auth/session.service';
import type { AppContext } from '../context';
import { getLicenceFigures } from '../licence/licence.service';
import type { MailContent } from '../mail/mail-layout';
import { enqueueMail } from '../mail/mail.service';
import { getCompanyAccess } from '../members/memberships.service';

const OPERATOR_LANGUAGE = 'en';

/** Adds the sender and the company to `content`. A reply goes to the sender. */
async function mailOperator(
  { config, database }: AppContext,
  user: Session['user'],
  companyId: string,
  content: Omit<MailContent, 'subject'>,
): Promise<void> {
  const { actor } = await getCompanyAccess(database, user.id, companyId);
  const { company, activeHa } = await getLicenceFigures(database, companyId);
  const facts = [
    { label: 'From', value: `${user.name} <${user.email}>` },
    { label: 'Role', value: actor.role.builtinKey ?? 'custom' },
    { label: 'Language', value: user.language },
    { label: 'Company', value: company.name },
    { label: 'Company id', value: company.id },
    { label: 'Tier', value: company.tier },
    {
      label: 'Active area',
      value: createFormatter(OPERATOR_LANGUAGE).hectares(activeHa),
    },
    ...(content.facts ?? []),
  ];
  await enqueueMail(database, {
    to: config.operatorEmail,
    replyTo: user.email,
    language: OPERATOR_LANGUAGE,
    content: {
      ...content,
      subject: `${content.heading}: ${company.name}`,
      facts,
    },
  });
}

export function requestProTier(
  context: AppContext,
  user: Session['user'],
  companyId: string,
): Promise<void> {
  return mailOperator(context, user, companyId, {
    heading: 'Pro request',
    paragraphs: [
      `${user.name} asks for the Pro tier. Reply to this mail to agree the terms.`,
    ],
    note: `To switch the tier, run the operator command: set-tier ${companyId} pro`,
  });
}

export function sendSupportRequest(
  context: AppContext,
  user: Session['user'],
  companyId: string,
  { topic, message, appVersion, platform }: SupportRequest,
): Promise<void> {
  return mailOperator(context, user, companyId, {
    heading: `Support (${topic})`,
    paragraphs: [message],
    facts: [
      { label: 'App version', value: appVersion },
      { label: 'Platform', value: platform },
    ],
  });
}
