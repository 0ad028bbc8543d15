import type { Position } from '@standbook/domain';

/** `coarse` is granted, but too inaccurate for walking an outline. */
export type LocationPermission =
  'undetermined' | 'denied' | 'coarse' | 'precise';

export interface LocationFix {
  position: Position;
  /** Radius of uncertainty, or null when the device reports none. */
  accuracyM: number | null;
  /** Time of the measurement, in milliseconds since the epoch. */
  timestamp: number;
}

export interface LocationWatchOptions {
  /** `walk` requests the highest accuracy and rate; `map` saves battery. */
  mode: 'map' | 'walk';
  onFix: (fix: LocationFix) => void;
  /** Called when no fixes can be delivered, such as with GPS turned off. */
  onError: (error: Error) => void;
}

export interface LocationService {
  getPermission(): Promise<LocationPermission>;
  requestPermission(): Promise<LocationPermission>;
  /** Returns the function that stops the watch. */
  watchPosition(options: LocationWatchOptions): () => void;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
