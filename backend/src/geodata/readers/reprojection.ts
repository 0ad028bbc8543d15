import { DomainError, type Position } from '@standbook/domain';
import { loadGdal } from '../load-gdal';
import { COMMON_SYSTEMS, WGS_84_CODE } from './coordinate-systems';
import {
  QuestionError,
  type CrsSuggestion,
  type RawFeature,
  type RawLayer,
  type ReadContext,
  type SourceFile,
} from './raw-layer';

const BATCH_POSITION_COUNT = 20_000;
/** About a millimetre. */
export const REPROJECTED_DECIMAL_COUNT = 8;

export function createCrsMismatchError({ name }: SourceFile): DomainError {
  return new DomainError('IMPORT_CRS_MISMATCH', { fileName: name });
}

async function transformPositions(
  positions: number[][],
  epsgCode: number,
  { scratchDirectory }: ReadContext,
): Promise<number[][]> {
  if (epsgCode === WGS_84_CODE) return positions;
  const gdal = await loadGdal(scratchDirectory);
  const results = await gdal.gdaltransform(positions, [
    ...['-s_srs', `EPSG:${epsgCode}`, '-t_srs', `EPSG:${WGS_84_CODE}`],
    '-output_xy',
  ]);
  return results.map((position) =>
    position.map((value) => Number(value.toFixed(REPROJECTED_DECIMAL_COUNT))),
  );
}

/** Returns `sample` in WGS 84, or null if that is outside the system's area of use. */
async function locateSample(
  sample: Position,
  [epsgCode, , [west, south, east, north]]: (typeof COMMON_SYSTEMS)[number],
  context: ReadContext,
): Promise<Position | null> {
  const [[x = NaN, y = NaN] = []] = await transformPositions(
    [sample],
    epsgCode,
    context,
  );
  return x >= west && x <= east && y >= south && y <= north ? [x, y] : null;
}

/** Builds the question for a file without a CRS. `samples` are alternative readings of one position. */
export async function createCrsQuestion(
  file: SourceFile,
  samples: Position[],
  context: ReadContext,
): Promise<QuestionError> {
  const suggestions: CrsSuggestion[] = [];
  const isInDegrees = samples.some((sample) => isWithinDegrees(sample));
  const systems = COMMON_SYSTEMS.filter(
    ([epsgCode]) => isInDegrees === (epsgCode === WGS_84_CODE),
  );
  for (const sample of samples) {
    for (const system of systems) {
      const [epsgCode, name] = system;
      const position = await locateSample(sample, system, context);
      const isListed = suggestions.some((other) => other.epsgCode === epsgCode);
      if (position && !isListed) suggestions.push({ epsgCode, name, position });
    }
  }
  return new QuestionError({
    status: 'needsCrs',
    fileName: file.name,
    suggestions,
  });
}

export function isWithinDegrees([x, y]: Position): boolean {
  return Math.abs(x) <= 180 && Math.abs(y) <= 90;
}

/** Surveyors call the northing X. True if only that reading lies in the system's area of use. */
export async function areAxesSwapped(
  [x, y]: Position,
  epsgCode: number,
  context: ReadContext,
): Promise<boolean> {
  const system = COMMON_SYSTEMS.find(([code]) => code === epsgCode);
  return (
    system !== undefined &&
    (await locateSample([x, y], system, context)) === null &&
    (await locateSample([y, x], system, context)) !== null
  );
}

/** Returns the position arrays inside `features`, not copies of them. */
export function listPositions(features: RawFeature[]): Position[] {
  const positions: Position[] = [];
  function visitCoordinates(value: unknown): void {
    if (typeof value !== 'object' || value === null) return;
    if (!Array.isArray(value)) {
      const { coordinates, geometries } = value as Record<string, unknown>;
      visitCoordinates(coordinates ?? geometries);
    } else if (Number.isFinite(value[0]) && Number.isFinite(value[1])) {
      positions.push(value as Position);
    } else {
      value.forEach(visitCoordinates);
    }
  }
  features.forEach(({ geometry }) => visitCoordinates(geometry));
  return positions;
}

/** The median, so that a placeholder such as 0, 0 does not decide. */
export function getTypicalPosition(positions: Position[]): Position {
  const getMedian = (axis: 0 | 1): number =>
    Float64Array.from(positions, (position) => position[axis]).sort()[
      Math.floor(positions.length / 2)
    ] ?? 0;
  return [getMedian(0), getMedian(1)];
}

/** Overwrites `positions` with their WGS 84 coordinates. */
async function reprojectPositions(
  file: SourceFile,
  positions: Position[],
  epsgCode: number,
  context: ReadContext,
): Promise<void> {
  if (epsgCode === WGS_84_CODE || positions.length === 0) return;
  const results = await transformPositions(positions, epsgCode, context).catch(
    () => Promise.reject(createCrsMismatchError(file)),
  );
  positions.forEach((position, index) =>
    Object.assign(position, results[index]),
  );
}

/** Throws unless `sample`, a typical position of `file`, fits the system. */
export async function checkSample(
  file: SourceFile,
  sample: Position,
  epsgCode: number,
  context: ReadContext,
): Promise<void> {
  const position: Position = [...sample];
  await reprojectPositions(file, [position], epsgCode, context);
  // gdaltransform reports no error for an unknown code, and returns zeros.
  const isUnknownCode =
    epsgCode !== WGS_84_CODE && position.every((value) => value === 0);
  if (isUnknownCode || !isWithinDegrees(position)) {
    throw createCrsMismatchError(file);
  }
}

/** Works in batches, because each call of GDAL sets the transformation up again. */
export async function* reprojectFeatures(
  file: SourceFile,
  features: RawLayer['features'],
  epsgCode: number,
  context: ReadContext,
): AsyncGenerator<RawFeature> {
  let batch: RawFeature[] = [];
  let positionCount = 0;
  for await (const feature of features) {
    batch.push(feature);
    positionCount += listPositions([feature]).length;
    if (positionCount < BATCH_POSITION_COUNT) continue;
    await reprojectPositions(file, listPositions(batch), epsgCode, context);
    yield* batch;
    batch = [];
    positionCount = 0;
  }
  await reprojectPositions(file, listPositions(batch), epsgCode, context);
  yield* batch;
}
