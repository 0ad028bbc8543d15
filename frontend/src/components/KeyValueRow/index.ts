export { KeyValueRow } from './KeyValueRow';
