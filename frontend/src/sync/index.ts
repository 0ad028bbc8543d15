export * from './documentEdit';
export * from './syncStatus';
export * from './types';
