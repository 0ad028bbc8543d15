export * from './geometry-schema';
