export * from './builtin-roles';
export * from './permission-matrix';
export * from './permissions';
export * from './role-editing';
