export { FieldChanges } from './FieldChanges';
export { useFieldChanges } from './useFieldChanges';
