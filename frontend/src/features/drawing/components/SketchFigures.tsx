import { roundToHectares, type Position } from '@standbook/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FigureTile, Row } from '../../../components';
import { useFormat } from '../../../locales';
import type { Sketch } from '../../../store';
import { measureSketch } from '../lib/sketchGeometry';

interface SketchFiguresProps {
  sketch: Sketch;
  /** Stands in for a point that has not been placed yet. */
  crosshair: Position | null;
}

export function SketchFigures({
  sketch,
  crosshair,
}: SketchFiguresProps): ReactElement {
  const { t } = useTranslation('drawing');
  const format = useFormat();
  const { areaM2, lengthM, vertexCount } = useMemo(
    () => measureSketch(sketch),
    [sketch],
  );

  switch (sketch.kind) {
    case 'area':
      return (
        <Row>
          <FigureTile
            isLarge
            label={t('figure.area')}
            value={format.area(roundToHectares(areaM2), areaM2)}
            testID="drawing-area"
          />
          <FigureTile
            isLarge
            label={t('figure.perimeter')}
            value={format.metres(lengthM)}
            testID="drawing-perimeter"
          />
        </Row>
      );
    case 'line':
      return (
        <Row>
          <FigureTile
            isLarge
            label={t('figure.length')}
            value={format.metres(lengthM)}
            testID="drawing-length"
          />
          <FigureTile
            isLarge
            label={t('figure.points')}
            value={format.number(vertexCount)}
          />
        </Row>
      );
    case 'point': {
      const position = sketch.paths[0]?.vertices[0] ?? crosshair;
      const formatDegrees = (degrees?: number): string =>
        degrees === undefined ? '–' : format.degrees(degrees);
      return (
        <Row>
          <FigureTile
            label={t('figure.latitude')}
            value={formatDegrees(position?.[1])}
          />
          <FigureTile
            label={t('figure.longitude')}
            value={formatDegrees(position?.[0])}
          />
        </Row>
      );
    }
  }
}
