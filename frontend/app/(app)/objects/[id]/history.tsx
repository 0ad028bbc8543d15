export { ObjectHistoryScreen as default } from '../../../../src/features/objects/screens/ObjectHistoryScreen';
