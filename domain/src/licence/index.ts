export * from './licence-figures';
export * from './area-change';
export * from './licence-notice';
export * from './licence-snapshot';
