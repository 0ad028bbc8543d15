export { ParcelPage } from './ParcelPage';
