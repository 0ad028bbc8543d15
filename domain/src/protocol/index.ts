export * from './auth-requests';
export * from './error-body';
export * from './media-requests';
export * from './sync-requests';
