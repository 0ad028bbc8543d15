export type * from './accountApi';
export * from './apiClient';
export * from './apiErrors';
export type * from './authApi';
export type * from './documentsApi';
export type * from './membersApi';
export type * from './importsApi';
export type * from './syncApi';
