export { ObjectRow } from './ObjectRow';
export { ObjectTile } from './ObjectTile';
export { useObjectText } from './useObjectText';
