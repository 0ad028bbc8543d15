import { z } from 'zod';
import { WGS_84_CODE } from './coordinate-systems';
import type {
  RawFeature,
  RawLayer,
  ReadContext,
  SourceFile,
} from './raw-layer';
import {
  createCrsQuestion,
  getTypicalPosition,
  isWithinDegrees,
  listPositions,
  reprojectPositions,
} from './reprojection';
import {
  checkFeatureCount,
  createDamagedError,
  getBaseName,
  readText,
} from './source-files';

const featureSchema = z.object({
  type: z.literal('Feature'),
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.unknown().optional(),
});

const bareGeometrySchema = z
  .looseObject({ type: z.string(), coordinates: z.array(z.unknown()) })
  .transform((geometry) => ({ type: 'Feature' as const, geometry }));

const featureListSchema = z.union([
  z
    .object({ features: z.array(featureSchema) })
    .transform(({ features }) => features),
  featureSchema.transform((feature) => [feature]),
  bareGeometrySchema.transform((feature) => [feature]),
]);

/** The `crs` member of the 2008 specification, which servers still write. */
const legacyCrsSchema = z.object({
  crs: z.object({ properties: z.object({ name: z.string() }) }),
});

/** The feature's own id becomes the column `id`, unless a property has that name. */
export function toRawFeature({
  id,
  properties,
  geometry,
}: Omit<z.infer<typeof featureSchema>, 'type'>): RawFeature {
  return {
    properties: { ...(id === undefined ? {} : { id }), ...properties },
    geometry,
  };
}

function findDeclaredCode(document: unknown): number | undefined {
  const name = legacyCrsSchema.safeParse(document).data?.crs.properties.name;
  const code = /EPSG.*\D(\d+)$/i.exec(name ?? '')?.[1];
  return code ? Number(code) : undefined;
}

function parseDocument(
  text: string,
  file: SourceFile,
): { features: RawFeature[]; declaredCode: number | undefined } {
  try {
    const document: unknown = JSON.parse(text);
    return {
      features: featureListSchema.parse(document).map(toRawFeature),
      declaredCode: findDeclaredCode(document),
    };
  } catch {
    throw createDamagedError(file);
  }
}

export async function readGeoJson(
  file: SourceFile,
  context: ReadContext,
): Promise<RawLayer[]> {
  const text = await readText(file, context);
  const { features, declaredCode } = parseDocument(text, file);
  checkFeatureCount(features.length);
  const positions = listPositions(features);
  const sample = getTypicalPosition(positions);
  const epsgCode =
    declaredCode ?? (isWithinDegrees(sample) ? WGS_84_CODE : context.epsgCode);
  if (epsgCode === undefined) {
    throw await createCrsQuestion(file, [sample], context);
  }
  await reprojectPositions(file, positions, epsgCode, context);
  return [{ name: getBaseName(file), features }];
}
