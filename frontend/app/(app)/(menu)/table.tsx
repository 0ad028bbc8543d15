export { TableScreen as default } from '../../../src/features/table/screens/TableScreen';
