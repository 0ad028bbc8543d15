import {
  describeContract,
  type Contract,
  type ContractSignature,
  type Language,
} from '@standbook/domain';
import type { MailContent } from '../mail/mail-layout';
import { formatUtcTime } from './format-utc-time';
import { describeSignature } from './signature-facts';

const ENGLISH_TEXTS = {
  subjectLabel: 'Subject',
  requestSubject: (name: string) => `Please sign: ${name}`,
  requestHeading: 'A contract is ready for your signature',
  requestBody: (seller: string) =>
    `${seller} has sent you a contract. You can read and sign it on your phone or computer, without an account.`,
  requestAction: 'Read and sign',
  requestNote: (expiry: string) =>
    `The link is valid until ${expiry}. Opening it signs nothing. Do not forward this e-mail: whoever has the link can sign.`,
  signedSubject: (name: string) => `Signed: ${name}`,
  signedHeading: 'The contract is signed',
  signedBody:
    'The signed copy is attached. Please keep it with your records. Its signature record shows how to check that nothing was changed.',
};

const TEXTS: Record<Language, typeof ENGLISH_TEXTS> = {
  en: ENGLISH_TEXTS,
  de: {
    subjectLabel: 'Gegenstand',
    requestSubject: (name) => `Bitte unterschreiben: ${name}`,
    requestHeading: 'Ein Vertrag wartet auf Ihre Unterschrift',
    requestBody: (seller) =>
      `${seller} hat Ihnen einen Vertrag gesendet. Sie können ihn am Telefon oder Computer lesen und unterschreiben, ganz ohne Konto.`,
    requestAction: 'Lesen und unterschreiben',
    requestNote: (expiry) =>
      `Der Link gilt bis ${expiry}. Das Öffnen allein ist keine Unterschrift. Leiten Sie diese E-Mail nicht weiter: Wer den Link hat, kann unterschreiben.`,
    signedSubject: (name) => `Unterschrieben: ${name}`,
    signedHeading: 'Der Vertrag ist unterschrieben',
    signedBody:
      'Die unterschriebene Ausfertigung finden Sie im Anhang. Bitte bewahren Sie sie auf. Ihr Unterschriftsnachweis zeigt, wie Sie prüfen, dass nichts verändert wurde.',
  },
};

export function getContractName(contract: Contract): string {
  return `${describeContract(contract).title}, ${contract.subject.name}`;
}

export function getContractFileName(contract: Contract): string {
  return `${getContractName(contract).replace(/[\\/:*?"<>|\p{Cc}]+/gu, '-')}.pdf`;
}

function listContractFacts(
  contract: Contract,
): NonNullable<MailContent['facts']> {
  const { subtitle, partyRoles } = describeContract(contract);
  return [
    { label: TEXTS[contract.language].subjectLabel, value: subtitle },
    { label: partyRoles.seller, value: contract.parties.seller.name },
    { label: partyRoles.buyer, value: contract.parties.buyer.name },
  ];
}

export function createSigningRequestMail(
  contract: Contract,
  link: { url: string; expiresAt: Date },
): MailContent {
  const { language, parties } = contract;
  const texts = TEXTS[language];
  return {
    subject: texts.requestSubject(getContractName(contract)),
    heading: texts.requestHeading,
    paragraphs: [texts.requestBody(parties.seller.name)],
    facts: listContractFacts(contract),
    action: { label: texts.requestAction, url: link.url },
    note: texts.requestNote(formatUtcTime(link.expiresAt, language)),
  };
}

export function createSignedCopyMail(
  contract: Contract,
  signature: ContractSignature,
): MailContent {
  const texts = TEXTS[contract.language];
  return {
    subject: texts.signedSubject(getContractName(contract)),
    heading: texts.signedHeading,
    paragraphs: [texts.signedBody],
    facts: [
      ...listContractFacts(contract),
      ...describeSignature(signature, contract.language),
    ],
    note: `SHA-256: ${signature.hash}`,
  };
}
