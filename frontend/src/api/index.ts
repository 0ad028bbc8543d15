export * from './apiClient';
export * from './apiErrors';
export type * from './authApi';
export type * from './documentsApi';
export type { HttpClientOptions } from './httpClient';
export type * from './syncApi';
