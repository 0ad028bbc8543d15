export * from './attribute-definition';
export * from './attribute-values';
export * from './object-fields';
export * from './stand-figures';
