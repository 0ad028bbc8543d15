export { FilterChips } from './FilterChips';
export { FilterSheet } from './FilterSheet';
