export { RevisionCard } from './RevisionCard';
export { RevisionHistory } from './RevisionHistory';
