export { EditWmsLayerScreen as default } from '../../../../src/features/wms/screens/EditWmsLayerScreen';
