export { NewFellingSiteScreen as default } from '../../../src/features/fellingSites/screens/NewFellingSiteScreen';
