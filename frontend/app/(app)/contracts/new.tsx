export { NewContractScreen as default } from '../../../src/features/contracts/screens/NewContractScreen';
