export { GpsChip } from './GpsChip';
export { RegionMap } from './RegionMap';
