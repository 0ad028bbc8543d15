export { ObjectDetailScreen as default } from '../../../../src/features/objects/screens/ObjectDetailScreen';
