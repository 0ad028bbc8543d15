export * from './convert-feature';
export * from './exchange-columns';
export * from './import-account';
export * from './import-mapping';
export * from './import-source';
export * from './import-targets';
export { parseDecimal, resolveTerm } from './parse-values';
export * from './recognise-term';
export * from './suggest-mapping';
