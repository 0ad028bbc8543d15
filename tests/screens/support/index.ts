export * from './actions';
export * from './setUpApp';
export type { TestDevice } from './TestDevice';
export * from './menuActions';
export * from './photos';
