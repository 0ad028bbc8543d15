export { SignedOutLayout as default } from '../../src/features/shell/screens/SignedOutLayout';
