export { FilterChips } from './FilterChips';
export { FilterSheet } from './FilterSheet';
export { useAuthorOptions } from './useAuthorOptions';
