export * from './attribute-definition';
export * from './attribute-values';
export * from './stand-figures';
