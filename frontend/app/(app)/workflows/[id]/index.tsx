export { WorkflowDetailScreen as default } from '../../../../src/features/workflows/screens/WorkflowDetailScreen';
