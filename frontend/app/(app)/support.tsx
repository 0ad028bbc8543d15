export { SupportScreen as default } from '../../src/features/help/screens/SupportScreen';
