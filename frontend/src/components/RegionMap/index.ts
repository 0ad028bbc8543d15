export { MapChip } from './MapChip';
export { RegionMap } from './RegionMap';
