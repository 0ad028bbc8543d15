import {
  convertFeature,
  countVertices,
  listMappedTypes,
  type ImportedObject,
  type ImportMapping,
  type ObjectType,
  type SkipReason,
} from '@standbook/domain';
import { setImmediate } from 'node:timers/promises';
import type { Executor } from '../database/database';
import type { ImportScopeDto } from './dto/import.dto';
import type { OpenedLayer } from './import-files';
import { ObjectMatcher } from './object-matcher';
import { iterateObjects } from './objects.repository';

/** A batch holds the company's write lock and the event loop, so it stays small. */
const MAX_BATCH_FEATURE_COUNT = 100;
const MAX_BATCH_VERTEX_COUNT = 20_000;

/** In the order in which they can contain each other. */
export const PARENT_TYPES: ObjectType[] = ['stand', 'subArea'];

export interface MatchedFeature {
  featureNumber: number;
  object: ImportedObject;
  matchId: string | null;
}

export interface SkippedFeature {
  featureNumber: number;
  reason: SkipReason;
}

export interface FeatureBatch {
  /** The type that this pass over the layer handles, or null for the remaining features. */
  passType: ObjectType | null;
  features: (MatchedFeature | SkippedFeature)[];
}

function matchFeature(
  matcher: ObjectMatcher,
  object: ImportedObject,
  values: string[],
  featureNumber: number,
): MatchedFeature | SkippedFeature {
  const match = matcher.matchFeature(object, values);
  return match === 'duplicate'
    ? { featureNumber, reason: match }
    : { featureNumber, object, matchId: match?.id ?? null };
}

/**
 * Converts and matches the features of a layer. Stands and sub-areas come first, so
 * that what lies in them finds its parent. The batches depend only on the layer and
 * the mapping, which lets an interrupted import resume.
 */
export async function* iterateFeatureBatches(
  executor: Executor,
  scope: ImportScopeDto,
  source: OpenedLayer,
  mapping: ImportMapping,
): AsyncGenerator<FeatureBatch> {
  const types = listMappedTypes(source.layer, mapping);
  const matcher = new ObjectMatcher(mapping);
  for await (const object of iterateObjects(executor, scope, types)) {
    matcher.addObject(object);
  }

  const earlyTypes = PARENT_TYPES.filter((type) => types.includes(type));
  for (const passType of [...earlyTypes, null]) {
    let features: FeatureBatch['features'] = [];
    let featureNumber = 0;
    let vertexCount = 0;
    for await (const feature of source.readFeatures()) {
      featureNumber += 1;
      const object = convertFeature(
        feature,
        featureNumber,
        source.layer,
        mapping,
      );
      const isSkipped = typeof object === 'string';
      const featurePassType =
        earlyTypes.find((type) => !isSkipped && type === object.type) ?? null;
      if (featurePassType !== passType) continue;

      features.push(
        isSkipped
          ? { featureNumber, reason: object }
          : matchFeature(matcher, object, feature.values, featureNumber),
      );
      vertexCount += isSkipped ? 0 : countVertices(object.geometry);
      if (
        features.length >= MAX_BATCH_FEATURE_COUNT ||
        vertexCount >= MAX_BATCH_VERTEX_COUNT
      ) {
        // Lines are read ahead, so without this a forecast would never let other requests run.
        await setImmediate();
        yield { passType, features };
        features = [];
        vertexCount = 0;
      }
    }
    if (features.length > 0) yield { passType, features };
  }
}
