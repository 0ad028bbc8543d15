export { RoleScreen as default } from '../../../../../src/features/members/screens/RoleScreen';
