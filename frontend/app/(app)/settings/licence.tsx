export { LicenceScreen as default } from '../../../src/features/licence/screens/LicenceScreen';
