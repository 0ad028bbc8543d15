export { HelpScreen as default } from '../../../src/features/help/screens/HelpScreen';
