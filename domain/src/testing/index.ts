export * from './builders';
export * from './check-drafts';
export * from './contract-builders';
