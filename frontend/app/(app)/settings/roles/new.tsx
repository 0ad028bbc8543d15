export { NewRoleScreen as default } from '../../../../src/features/members/screens/NewRoleScreen';
