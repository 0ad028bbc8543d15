export * from './builders';
export * from './check-drafts';
export * from './contract-builders';
export * from './parcel-builders';
