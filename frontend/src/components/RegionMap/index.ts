export { GpsChip } from './GpsChip';
export { MapChip } from './MapChip';
export { RegionMap } from './RegionMap';
