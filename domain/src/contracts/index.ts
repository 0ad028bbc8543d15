export * from './contract-status';
export * from './contract-totals';
export * from './parent-objects';
export * from './send-request';
export * from './signature-hash';
