export { AddWmsLayerScreen as default } from '../../../../src/features/wms/screens/AddWmsLayerScreen';
