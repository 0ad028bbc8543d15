import type { ContractContent, ContractParty } from '../documents';
import { createFormatter } from '../formatting';
import { TERMS } from '../labels';
import type { Language } from '../vocabulary';
import type {
  ContractDescription,
  ContractFact,
  ContractSection,
} from './contract-description';
import { CONTRACT_WORDING } from './contract-wording';
import { describeStumpage } from './describe-stumpage';
import { describeUsage } from './describe-usage';
import { createSection, type Locale } from './section-builders';

function describeParty(
  label: string,
  { name, address, email }: ContractParty,
): ContractFact {
  return { label, value: [name, address, email].filter(Boolean).join('\n') };
}

function describePayment(
  contract: ContractContent,
  { wording }: Locale,
): ContractSection {
  return createSection({
    key: 'payment',
    heading: wording.payment,
    facts: [
      { label: wording.bankDetails, value: contract.bankDetails },
      { label: wording.taxNumber, value: contract.taxNumber },
    ],
    paragraphs: [
      contract.paymentTerms,
      contract.kind === 'stumpage' ? wording.retentionOfTitle : '',
    ],
  });
}

export function getPartyRoles(
  contract: ContractContent,
  language: Language,
): ContractDescription['partyRoles'] {
  const { seller, buyer, lessor, lessee } = CONTRACT_WORDING[language];
  if (contract.kind === 'stumpage') {
    return { seller, buyer };
  }
  return contract.companyRole === 'lessor'
    ? { seller: lessor, buyer: lessee }
    : { seller: lessee, buyer: lessor };
}

export function getContractTitle(
  contract: ContractContent,
  language: Language,
): string {
  return contract.kind === 'stumpage'
    ? CONTRACT_WORDING[language].stumpageTitle
    : TERMS[language].usageKind[contract.usageKind];
}

export function describeContract(
  contract: ContractContent,
  language: Language = contract.language,
): ContractDescription {
  const locale = {
    wording: CONTRACT_WORDING[language],
    terms: TERMS[language],
    format: createFormatter(language),
  };
  const { wording, format } = locale;
  const { parties, subject } = contract;
  const partyRoles = getPartyRoles(contract, language);
  const sections = [
    createSection({
      key: 'parties',
      heading: wording.parties,
      facts: [
        describeParty(partyRoles.seller, parties.seller),
        describeParty(partyRoles.buyer, parties.buyer),
      ],
    }),
    ...(contract.kind === 'stumpage'
      ? describeStumpage(contract, locale)
      : describeUsage(contract, locale)),
    describePayment(contract, locale),
    createSection({
      key: 'conditions',
      heading: wording.conditions,
      paragraphs: [contract.conditions],
    }),
  ];
  return {
    title: getContractTitle(contract, language),
    subtitle: `${subject.name} · ${format.hectares(subject.areaHa)}`,
    partyRoles,
    sections: sections.filter(
      ({ table, facts, paragraphs }) =>
        table !== null || facts.length + paragraphs.length > 0,
    ),
  };
}
