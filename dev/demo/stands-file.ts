import {
  geometrySchema,
  isAreaGeometry,
  LIMITS,
  validateGeometry,
} from '@standbook/domain';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { Account } from '../company/account';
import { addRegion, type ObjectInput } from '../company/region-client';

const featureSchema = z.object({
  id: z.union([z.string(), z.number()]).nullish(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.object({ type: z.string(), coordinates: z.unknown() }).nullable(),
});
const featureCollectionSchema = z.object({ features: z.array(featureSchema) });

type Feature = z.infer<typeof featureSchema>;

interface ParsedStands {
  stands: ObjectInput[];
  /** Each names a feature and the reason. */
  skippedFeatures: string[];
}

/** Loads the polygons of a GeoJSON file into a new region named after the file. */
export async function seedStandsFile(
  administrator: Account,
  filePath: string,
): Promise<{
  regionName: string;
  standCount: number;
  skippedFeatures: string[];
}> {
  const { stands, skippedFeatures } = parseStands(
    readFileSync(filePath, 'utf8'),
  );
  if (stands.length === 0) {
    throw new Error(
      `${filePath} has no valid polygon. ${skippedFeatures[0] ?? ''}`,
    );
  }
  const regionName = path.parse(filePath).name.slice(0, LIMITS.nameLength);
  const region = await addRegion(administrator, regionName);
  await region.addObjects(stands);
  return { regionName, standCount: stands.length, skippedFeatures };
}

export function parseStands(geoJson: string): ParsedStands {
  const result: ParsedStands = { stands: [], skippedFeatures: [] };
  parseFeatures(geoJson).forEach((feature, index) => {
    const name = getStandName(feature, index);
    const { data: geometry } = geometrySchema.safeParse({
      type: feature.geometry?.type,
      coordinates: removeElevations(feature.geometry?.coordinates),
    });
    const problem =
      geometry && isAreaGeometry(geometry)
        ? validateGeometry(geometry)
        : 'not a polygon in WGS 84 degrees';
    if (problem) result.skippedFeatures.push(`${name}: ${problem}`);
    else result.stands.push({ type: 'stand', name, geometry });
  });
  return result;
}

function parseFeatures(geoJson: string): Feature[] {
  try {
    return featureCollectionSchema.parse(JSON.parse(geoJson.trim())).features;
  } catch (cause) {
    throw new Error('The file is not a GeoJSON FeatureCollection.', { cause });
  }
}

function removeElevations(coordinates: unknown): unknown {
  if (!Array.isArray(coordinates)) return coordinates;
  return typeof coordinates[0] === 'number'
    ? coordinates.slice(0, 2)
    : coordinates.map(removeElevations);
}

function getStandName({ id, properties }: Feature, index: number): string {
  const name =
    typeof properties?.name === 'string' ? properties.name.trim() : '';
  return (name || `Stand ${id ?? index + 1}`).slice(0, LIMITS.nameLength);
}
