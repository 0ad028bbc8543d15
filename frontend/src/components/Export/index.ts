export * from './ExportButton';
export * from './ExportSheet';
export * from './useCancellableAction';
