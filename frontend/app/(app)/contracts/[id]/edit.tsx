export { EditContractScreen as default } from '../../../../src/features/contracts/screens/EditContractScreen';
