export * from './export-features';
export * from './export-request';
