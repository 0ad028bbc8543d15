import { buildPoint, buildSquare } from '@standbook/domain/src/testing';
import { parseStands } from './stands-file';

function buildGeoJson(...features: object[]): string {
  return JSON.stringify({ type: 'FeatureCollection', features });
}

describe('parseStands', () => {
  it('names a stand by its name, otherwise its id, otherwise its position', () => {
    const geometry = buildSquare();

    const { stands } = parseStands(
      buildGeoJson(
        { geometry, id: 7, properties: { name: '12 a' } },
        { geometry, id: 8 },
        { geometry },
      ),
    );

    expect(stands.map(({ name }) => name)).toEqual([
      '12 a',
      'Stand 8',
      'Stand 3',
    ]);
  });

  it('drops elevations', () => {
    const ring = [
      [11, 48, 500],
      [12, 48, 500],
      [12, 49, 500],
      [11, 48, 500],
    ];

    const { stands } = parseStands(
      buildGeoJson({ geometry: { type: 'Polygon', coordinates: [ring] } }),
    );

    expect(stands[0]?.geometry?.coordinates).toEqual([
      [
        [11, 48],
        [12, 48],
        [12, 49],
        [11, 48],
      ],
    ]);
  });

  it('reports a feature that is not a polygon', () => {
    expect(parseStands(buildGeoJson({ geometry: buildPoint() }))).toEqual({
      stands: [],
      skippedFeatures: ['Stand 1: not a polygon in WGS 84 degrees'],
    });
  });

  it('refuses text that is not GeoJSON', () => {
    expect(() => parseStands('<kml/>')).toThrow(
      'The file is not a GeoJSON FeatureCollection.',
    );
  });
});
