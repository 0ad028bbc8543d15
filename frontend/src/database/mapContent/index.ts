export * from './createMapContentLoader';
export * from './fitShapes';
export * from './types';
