export { DeniedState } from './DeniedState';
export { EmptyState } from './EmptyState';
export { ErrorState } from './ErrorState';
export { LoadingState } from './LoadingState';
export { UnavailableState } from './UnavailableState';
