export * from './suggest-type';
export * from './workflow-drafts';
export * from './workflow-status';
export * from './workflow-types';
