export { WmsLayersScreen as default } from '../../../../src/features/wms/screens/WmsLayersScreen';
