export * from './builders';
export * from './check-drafts';
