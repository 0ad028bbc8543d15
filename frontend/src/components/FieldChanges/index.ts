export { FieldChanges } from './FieldChanges';
export { useFieldChanges } from './useFieldChanges';
export { useFieldText } from './useFieldText';
