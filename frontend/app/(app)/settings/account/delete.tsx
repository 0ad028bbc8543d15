export { DeleteAccountScreen as default } from '../../../../src/features/account/screens/DeleteAccountScreen';
