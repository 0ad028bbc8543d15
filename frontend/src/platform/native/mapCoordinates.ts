import type { Bounds, Position } from '@standbook/domain';
import type { LatLng, Region } from 'react-native-maps';

export function toLatLng([longitude, latitude]: Position): LatLng {
  return { latitude, longitude };
}

export function toPosition({ latitude, longitude }: LatLng): Position {
  return [longitude, latitude];
}

export function getRegionBounds(region: Region): Bounds {
  return [
    region.longitude - region.longitudeDelta / 2,
    region.latitude - region.latitudeDelta / 2,
    region.longitude + region.longitudeDelta / 2,
    region.latitude + region.latitudeDelta / 2,
  ];
}
