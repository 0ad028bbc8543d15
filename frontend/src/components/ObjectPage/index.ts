export { AttributeCards } from './AttributeCards';
export { ObjectLoader } from './ObjectLoader';
export { ObjectPage } from './ObjectPage';
export { useObjectEdit } from './useObjectEdit';
