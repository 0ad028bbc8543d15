export { ParcelSearchScreen as default } from '../../../src/features/parcels/screens/ParcelSearchScreen';
