export { PaymentScreen as default } from '../../../src/features/settings/screens/PaymentScreen';
