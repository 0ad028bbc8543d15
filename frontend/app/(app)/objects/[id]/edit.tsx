export { ObjectEditScreen as default } from '../../../../src/features/objects/screens/ObjectEditScreen';
