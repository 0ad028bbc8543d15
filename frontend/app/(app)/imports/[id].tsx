export { ImportResultScreen as default } from '../../../src/features/import/screens/ImportResultScreen';
