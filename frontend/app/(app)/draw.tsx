export { DrawScreen as default } from '../../src/features/drawing/screens/DrawScreen';
