import type { ContractContent } from '../documents';
import type { Formatter } from '../formatting';
import type { Terms } from '../labels';
import type { ContractFact, ContractSection } from './contract-description';
import type { MoneyTotals } from './contract-totals';
import type { ContractWording } from './contract-wording';

export interface Locale {
  wording: ContractWording;
  terms: Terms;
  format: Formatter;
}

export const NO_VALUE = '–';

/** Leaves out facts and paragraphs without text. */
export function createSection({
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

export function describeTotals(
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
