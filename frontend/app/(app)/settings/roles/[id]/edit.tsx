export { EditRoleScreen as default } from '../../../../../src/features/members/screens/EditRoleScreen';
