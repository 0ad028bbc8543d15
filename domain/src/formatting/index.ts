export * from './create-formatter';
