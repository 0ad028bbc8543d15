export { MembersScreen as default } from '../../../src/features/members/screens/MembersScreen';
