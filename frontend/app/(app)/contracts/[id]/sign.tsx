export { SignContractScreen as default } from '../../../../src/features/contracts/screens/SignContractScreen';
