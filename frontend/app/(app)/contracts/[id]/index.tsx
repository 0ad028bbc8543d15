export { ContractScreen as default } from '../../../../src/features/contracts/screens/ContractScreen';
