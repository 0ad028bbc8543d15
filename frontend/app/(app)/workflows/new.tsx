export { NewWorkflowScreen as default } from '../../../src/features/workflows/screens/NewWorkflowScreen';
