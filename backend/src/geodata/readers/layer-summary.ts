import {
  getBounds,
  getGeometryKind,
  isClosedLine,
  mergeBounds,
  simplifyGeometry,
  type Bounds,
  type Geometry,
  type SourceFeature,
  type SourceLayer,
} from '@standbook/domain';
import type { RawLayer } from './raw-layer';

const MAX_LISTED_VALUE_COUNT = 100;
const MAX_LISTED_VALUE_LENGTH = 200;
/** Bounds the memory that checking a column for repeated values takes. */
const MAX_COMPARED_VALUE_COUNT = 5000;
const MAX_PREVIEW_COUNT = 800;
/** A preview outline deviates by at most this share of the layer's extent. */
const PREVIEW_TOLERANCE_RATIO = 1 / 600;

interface ColumnStatistics {
  index: number;
  valueCounts: Map<string, number>;
}

function toText(value: unknown): string {
  if (value === null || value === undefined) return '';
  if (typeof value !== 'string') return JSON.stringify(value);
  // Fixed-width exports pad their texts with NUL.
  return value.replaceAll('\0', '').trim();
}

/** Collects what the user needs to map a layer, in memory that does not grow with it. */
export class LayerSummary {
  private readonly columns = new Map<string, ColumnStatistics>();
  private readonly geometryCounts = { point: 0, line: 0, area: 0 };
  private featureCount = 0;
  private closedLineCount = 0;
  private bounds: Bounds | null = null;
  private previewGeometries: Geometry[] = [];
  private previewStride = 1;

  /** Registers one feature and returns its values in column order. */
  addFeature(
    properties: Record<string, unknown>,
    geometry: SourceFeature['geometry'],
  ): string[] {
    if (typeof geometry !== 'string') this.addGeometry(geometry);
    this.featureCount += 1;
    const values: string[] = [];
    for (const [name, value] of Object.entries(properties)) {
      const text = toText(value);
      values[this.addValue(name, text)] = text;
    }
    return Array.from(values, (text: string | undefined) => text ?? '');
  }

  /** Returns null if no feature has a geometry. */
  toLayer({ name, decimalSeparator = '.' }: RawLayer): SourceLayer | null {
    if (!this.bounds) return null;
    const [west, south, east, north] = this.bounds;
    const toleranceDeg =
      Math.max(east - west, north - south) * PREVIEW_TOLERANCE_RATIO;
    return {
      name,
      decimalSeparator,
      featureCount: this.featureCount,
      geometryCounts: this.geometryCounts,
      closedLineCount: this.closedLineCount,
      bounds: this.bounds,
      columns: [...this.columns].map(([columnName, { valueCounts }]) => ({
        name: columnName,
        values: [...valueCounts]
          .slice(0, MAX_LISTED_VALUE_COUNT)
          .map(([value, count]) => ({
            value: value.slice(0, MAX_LISTED_VALUE_LENGTH),
            count,
          })),
        hasMoreValues: valueCounts.size > MAX_LISTED_VALUE_COUNT,
        isUnique: [...valueCounts.values()].every((count) => count === 1),
      })),
      previewGeometries: this.previewGeometries.map((geometry) =>
        simplifyGeometry(geometry, toleranceDeg),
      ),
    };
  }

  private addValue(name: string, text: string): number {
    const column = this.columns.get(name) ?? {
      index: this.columns.size,
      valueCounts: new Map<string, number>(),
    };
    this.columns.set(name, column);
    const { valueCounts } = column;
    const count = valueCounts.get(text) ?? 0;
    if (text && (count > 0 || valueCounts.size < MAX_COMPARED_VALUE_COUNT)) {
      valueCounts.set(text, count + 1);
    }
    return column.index;
  }

  private addGeometry(geometry: Geometry): void {
    const { point, line, area } = this.geometryCounts;
    if ((point + line + area) % this.previewStride === 0) {
      this.previewGeometries.push(geometry);
    }
    if (this.previewGeometries.length > MAX_PREVIEW_COUNT) {
      this.previewGeometries = this.previewGeometries.filter(
        (_geometry, index) => index % 2 === 0,
      );
      this.previewStride *= 2;
    }
    const bounds = getBounds(geometry);
    this.bounds = mergeBounds(this.bounds ?? bounds, bounds);
    this.geometryCounts[getGeometryKind(geometry)] += 1;
    if (isClosedLine(geometry)) this.closedLineCount += 1;
  }
}
