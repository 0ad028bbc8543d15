import { JSONParser } from '@streamparser/json';
import { z } from 'zod';
import type { RawFeature, ReadContext, SourceFile } from './raw-layer';
import { createDamagedError, readTextChunks } from './source-files';

const ROOT_MEMBER_PATHS = [
  'type',
  'crs',
  'id',
  'properties',
  'geometry',
  'coordinates',
].map((name) => `$.${name}`);

/** The feature's own id becomes the column `id`, unless a property has that name. */
const featureSchema = z
  .object({
    type: z.literal('Feature'),
    id: z.unknown().optional(),
    properties: z.record(z.string(), z.unknown()).nullish(),
    geometry: z.unknown().optional(),
  })
  .transform(({ id, properties, geometry }): RawFeature => ({
    properties: { ...(id === undefined ? {} : { id }), ...properties },
    geometry,
  }));

/** The features of a document that lists none. */
const rootSchema = z.union([
  z.object({ type: z.literal('FeatureCollection') }).transform(() => []),
  featureSchema.transform((feature) => [feature]),
  z
    .object({ type: z.string(), coordinates: z.array(z.unknown()) })
    .transform((geometry) => [{ properties: {}, geometry }]),
]);

/** Yields the features one by one, and stores the document's other members in `root`. */
export async function* parseGeoJson(
  file: SourceFile,
  context: ReadContext,
  root: Record<string, unknown>,
): AsyncGenerator<RawFeature> {
  const pendingFeatures: RawFeature[] = [];
  let hasFeatureList = false;
  const parser = new JSONParser({
    paths: ['$.features.*', ...ROOT_MEMBER_PATHS],
    keepStack: false,
  });
  parser.onValue = ({ key, value, stack }) => {
    if (stack.length === 1) {
      root[String(key)] = value;
      return;
    }
    hasFeatureList = true;
    pendingFeatures.push(featureSchema.parse(value));
  };
  parser.onError = () => {
    throw createDamagedError(file);
  };

  for await (const chunk of readTextChunks(file, context)) {
    parser.write(chunk);
    yield* pendingFeatures.splice(0);
  }
  if (!parser.isEnded) throw createDamagedError(file);
  if (hasFeatureList) return;
  const { data: features } = rootSchema.safeParse(root);
  if (!features) throw createDamagedError(file);
  yield* features;
}
