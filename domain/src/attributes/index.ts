export * from './attribute-definition';
export * from './attribute-inputs';
export * from './attribute-values';
export * from './stand-figures';
