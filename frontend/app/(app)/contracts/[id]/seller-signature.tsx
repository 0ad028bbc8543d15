export { SellerSignatureScreen as default } from '../../../../src/features/contracts/screens/SellerSignatureScreen';
