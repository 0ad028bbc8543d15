export * from './auth-requests';
export * from './error-body';
export * from './history-page';
export * from './media-requests';
export * from './media-rules';
export * from './paging';
export * from './pull-page';
export * from './sync-requests';
