export * from './build-document';
export * from './change-set';
export * from './check-change-set';
export * from './company-setup';
export * from './document-reader';
export * from './memory-reader';
export * from './prepare-changes';
export * from './write-permission';
