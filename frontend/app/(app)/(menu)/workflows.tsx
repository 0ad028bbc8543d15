export { WorkflowsScreen as default } from '../../../src/features/workflows/screens/WorkflowsScreen';
