export { RequestProButton } from './RequestProButton';
