export { IconTile } from './IconTile';
