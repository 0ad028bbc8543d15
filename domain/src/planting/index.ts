export * from './plant-counts';
