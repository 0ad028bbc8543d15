export type { DocumentField, FieldContext, FieldInput } from './documentField';
export { listDocumentFields } from './listDocumentFields';
export { listFieldDifferences } from './listFieldDifferences';
