export { RestrictedNotice } from './RestrictedNotice';
