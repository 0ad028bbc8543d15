export type {
  DocumentField,
  FieldContext,
  CorrectionInput,
} from './documentField';
export { listDocumentFields } from './listDocumentFields';
export { listFieldDifferences } from './listFieldDifferences';
