export * from './exchange-columns';
