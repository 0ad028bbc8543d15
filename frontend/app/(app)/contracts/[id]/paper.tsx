export { PaperSignatureScreen as default } from '../../../../src/features/contracts/screens/PaperSignatureScreen';
