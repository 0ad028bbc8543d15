import { estimateFeatureCount } from './estimate-feature-count';

function serialiseFeatures(properties: object): string {
  const feature = { type: 'Feature', properties, geometry: null };
  const features = [feature, feature, feature];
  return JSON.stringify({ type: 'FeatureCollection', features }, null, 2);
}

it('counts each feature once, wherever the chunks end', async () => {
  expect(await estimateFeatureCount([...serialiseFeatures({})])).toBe(3);
});

it.each([
  { type: 'Feature' },
  { geometry: 'POINT (8 48)' },
  { source: '{"type":"Feature","geometry":null}' },
])('does not count the properties %j', async (properties) => {
  expect(await estimateFeatureCount([serialiseFeatures(properties)])).toBe(3);
});
