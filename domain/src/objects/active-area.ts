import type { ListedObject } from '../documents';
import { isActiveObject } from './containment';

export function toHundredths(value: number): number {
  return Math.round(value * 100);
}

/** Adds values with two decimals as integers, so that no rounding error builds up. */
export function sumDecimals(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + toHundredths(value), 0) / 100;
}

/** Returns what `object` adds to the company's active forest area. */
export function getActiveForestHa(object: ListedObject): number {
  return object.activeForest && isActiveObject(object) ? object.areaHa : 0;
}
