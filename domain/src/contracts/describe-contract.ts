import type {
  ContractContent,
  ContractParty,
  StumpageContent,
  UsageContent,
} from '../documents';
import { createFormatter, type Formatter } from '../formatting';
import { TERMS, type Terms } from '../labels';
import type { Language } from '../vocabulary';
import type {
  ContractDescription,
  ContractFact,
  ContractSection,
} from './contract-description';
import {
  addVat,
  calculateEstimatedTotals,
  calculatePriceValue,
  type MoneyTotals,
} from './contract-totals';
import { CONTRACT_WORDING, type ContractWording } from './contract-wording';

interface Locale {
  wording: ContractWording;
  terms: Terms;
  format: Formatter;
}

const NO_VALUE = '–';

/** Leaves out facts and paragraphs without text. */
function createSection({
  table = null,
  facts = [],
  paragraphs = [],
  ...identity
}: Pick<ContractSection, 'key' | 'heading'> &
  Partial<ContractSection>): ContractSection {
  return {
    ...identity,
    table,
    facts: facts.filter(({ value }) => value !== ''),
    paragraphs: paragraphs.filter((text) => text.trim() !== ''),
  };
}

function describeParty(
  label: string,
  { name, address, email }: ContractParty,
): ContractFact {
  return { label, value: [name, address, email].filter(Boolean).join('\n') };
}

function describeTotals(
  totals: MoneyTotals | null,
  { vatRatePercent, kind }: ContractContent,
  { wording, format }: Locale,
): ContractFact[] {
  const netLabel = kind === 'stumpage' ? wording.estimatedNet : wording.netRent;
  const grossLabel =
    kind === 'stumpage' ? wording.estimatedGross : wording.grossRent;
  const rate =
    vatRatePercent === null ? wording.noVat : format.percent(vatRatePercent);
  if (!totals) {
    return [{ label: wording.vat, value: rate }];
  }
  const net = { label: netLabel, value: format.money(totals.net) };
  if (vatRatePercent === null) {
    return [net, { label: wording.vat, value: rate }];
  }
  return [
    net,
    { label: `${wording.vat} ${rate}`, value: format.money(totals.vat) },
    { label: grossLabel, value: format.money(totals.gross) },
  ];
}

function describeParentObjects(
  { subject, parentObjects }: StumpageContent,
  { wording, terms, format }: Locale,
): ContractSection {
  const columns = [
    { label: wording.objectName },
    { label: wording.objectType },
    { label: wording.overlap, isNumeric: true },
  ];
  const siteArea = format.hectares(subject.areaHa);
  const rows = [
    [subject.companyName, wording.company, siteArea],
    [subject.operationName, wording.operation, siteArea],
    [subject.regionName, wording.region, siteArea],
    ...parentObjects.map(({ name, type, overlapHa }) => [
      name,
      terms.objectType[type],
      format.hectares(overlapHa),
    ]),
  ];
  return createSection({
    key: 'parentObjects',
    heading: wording.parentObjects,
    table: { columns, rows },
  });
}

function describePrices(
  contract: StumpageContent,
  locale: Locale,
): ContractSection {
  const { wording, format } = locale;
  const columns = [
    { label: wording.assortment },
    { label: wording.estimatedVolume, isNumeric: true },
    { label: wording.netPrice, isNumeric: true },
    { label: wording.netValue, isNumeric: true },
  ];
  const rows = contract.prices.map((price) => {
    const value = calculatePriceValue(price);
    return [
      price.assortment,
      price.estimatedVolumeM3 === null
        ? NO_VALUE
        : format.quantity(price.estimatedVolumeM3, 'm³'),
      `${format.money(price.pricePerM3)}/m³`,
      value === null ? NO_VALUE : format.money(value),
    ];
  });
  const totals = calculateEstimatedTotals(
    contract.prices,
    contract.vatRatePercent,
  );
  return createSection({
    key: 'prices',
    heading: wording.priceList,
    table: { columns, rows },
    facts: describeTotals(totals, contract, locale),
    paragraphs: [wording.settlement],
  });
}

function describeStumpage(
  contract: StumpageContent,
  locale: Locale,
): ContractSection[] {
  const { wording, terms, format } = locale;
  const formatDeadline = (date: string | null): string =>
    date ? format.date(date) : wording.notAgreed;
  return [
    createSection({
      key: 'subject',
      heading: wording.subject,
      facts: [
        { label: terms.objectType.fellingSite, value: contract.subject.name },
        {
          label: wording.area,
          value: format.hectares(contract.subject.areaHa),
        },
        { label: wording.eudrReference, value: contract.eudrReference },
      ],
      paragraphs: [wording.stumpageSubject],
    }),
    describeParentObjects(contract, locale),
    describePrices(contract, locale),
    createSection({
      key: 'execution',
      heading: wording.execution,
      facts: [
        {
          label: wording.measurementMethod,
          value: terms.measurementMethod[contract.measurementMethod],
        },
        {
          label: wording.riskTransfer,
          value: terms.riskTransfer[contract.riskTransfer],
        },
        {
          label: wording.fellingDeadline,
          value: formatDeadline(contract.fellingDeadline),
        },
        {
          label: wording.removalDeadline,
          value: formatDeadline(contract.removalDeadline),
        },
      ],
    }),
  ];
}

function describeUsage(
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
