export { ChangePasswordScreen as default } from '../../../../src/features/account/screens/ChangePasswordScreen';
