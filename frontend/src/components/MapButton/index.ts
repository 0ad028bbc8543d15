export { MapButton } from './MapButton';
