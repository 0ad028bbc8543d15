const FEATURE_TYPE_MEMBER = /"type"\s*:\s*"Feature"/g;
const GEOMETRY_KEY = /"geometry"\s*:/g;
/** Longer than a match, which can span two chunks. */
const OVERLAP_LENGTH = 64;

function countNewMatches(
  pattern: RegExp,
  overlap: string,
  chunk: string,
): number {
  const countMatches = (text: string): number =>
    text.match(pattern)?.length ?? 0;
  return countMatches(overlap + chunk) - countMatches(overlap);
}

/**
 * Counts the features of GeoJSON text many times faster than parsing it. It takes
 * the lower count of two members, because a property can repeat either one.
 */
export async function estimateFeatureCount(
  chunks: Iterable<string> | AsyncIterable<string>,
): Promise<number> {
  let typeCount = 0;
  let geometryCount = 0;
  let overlap = '';
  for await (const chunk of chunks) {
    typeCount += countNewMatches(FEATURE_TYPE_MEMBER, overlap, chunk);
    geometryCount += countNewMatches(GEOMETRY_KEY, overlap, chunk);
    overlap = (overlap + chunk).slice(-OVERLAP_LENGTH);
  }
  return Math.min(typeCount, geometryCount);
}
