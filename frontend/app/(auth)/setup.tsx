export { SetupScreen as default } from '../../src/features/auth/screens/SetupScreen';
