export * from './documentQueries';
export * from './documentWrites';
export * from './localDatabase';
export * from './restrictionQueries';
export * from './schema';
export * from './settings';
export * from './spatialGrid';
export * from './storageError';
