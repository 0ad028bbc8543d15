export { NotFoundScreen as default } from '../src/features/shell/screens/NotFoundScreen';
