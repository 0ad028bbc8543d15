export { LayersButton } from './LayersButton';
