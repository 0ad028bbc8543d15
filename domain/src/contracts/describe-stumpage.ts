import type { StumpageContent } from '../documents';
import type { ContractSection } from './contract-description';
import {
  calculateEstimatedTotals,
  calculatePriceValue,
} from './contract-totals';
import {
  createSection,
  describeTotals,
  NO_VALUE,
  type Locale,
} from './section-builders';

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

export function describeStumpage(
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
