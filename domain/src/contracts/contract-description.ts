/** `value` may have line breaks. */
export interface ContractFact {
  label: string;
  value: string;
}

export interface ContractTable {
  columns: { label: string; isNumeric?: boolean }[];
  rows: string[][];
}

/** Shown in the order table, facts, paragraphs. Paragraphs may have line breaks. */
export interface ContractSection {
  key:
    | 'parties'
    | 'subject'
    | 'parentObjects'
    | 'prices'
    | 'execution'
    | 'term'
    | 'payment'
    | 'conditions';
  heading: string;
  table: ContractTable | null;
  facts: ContractFact[];
  paragraphs: string[];
}

/** A contract's complete text, unescaped and without layout. */
export interface ContractDescription {
  title: string;
  subtitle: string;
  partyRoles: { seller: string; buyer: string };
  sections: ContractSection[];
}
