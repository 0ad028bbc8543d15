export { ScaleBar } from './ScaleBar';
