export type * from './contract-description';
export * from './contract-drafts';
export * from './contract-status';
export * from './contract-totals';
export * from './contract-wording';
export * from './describe-contract';
export * from './parent-objects';
export * from './send-request';
export * from './signature-hash';
