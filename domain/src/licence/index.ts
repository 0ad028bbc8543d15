export * from './licence-figures';
