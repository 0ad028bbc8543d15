export { AddressScreen as default } from '../../../src/features/settings/screens/AddressScreen';
