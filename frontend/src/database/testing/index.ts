export * from './sqlJsDriver';
export * from './testDatabase';
