export { WorkflowEditScreen as default } from '../../../../src/features/workflows/screens/WorkflowEditScreen';
