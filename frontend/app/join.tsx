export { JoinScreen as default } from '../src/features/auth/screens/JoinScreen';
