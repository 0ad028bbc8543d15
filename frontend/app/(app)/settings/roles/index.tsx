export { RolesScreen as default } from '../../../../src/features/members/screens/RolesScreen';
