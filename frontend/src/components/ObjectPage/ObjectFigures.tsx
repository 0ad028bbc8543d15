import {
  getGeometryKind,
  getStandAge,
  type GeoObject,
} from '@standbook/domain';
import dayjs from 'dayjs';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat, type Formatter } from '../../locales';
import { FigureTile } from '../FigureTile';
import { Row } from '../Row';

interface Figure {
  label: string;
  value: string;
}

function listFigures(
  object: GeoObject,
  t: TFunction<'objects'>,
  format: Formatter,
): Figure[] {
  const { geometry } = object;
  if (geometry.type === 'Point') {
    const [longitude, latitude] = geometry.coordinates;
    return [
      {
        label: t('figure.latitude'),
        value: format.degrees(latitude),
      },
      {
        label: t('figure.longitude'),
        value: format.degrees(longitude),
      },
    ];
  }
  if (getGeometryKind(geometry) === 'line') {
    return [
      { label: t('figure.length'), value: format.metres(object.perimeterM) },
    ];
  }
  const areaFigures = [
    {
      label: t('figure.area'),
      value: format.area(object.areaHa, object.areaM2),
    },
    { label: t('figure.perimeter'), value: format.metres(object.perimeterM) },
  ];
  const age =
    object.type === 'stand' || object.type === 'subArea'
      ? getStandAge(object.attrs, dayjs().year())
      : null;
  return age === null
    ? areaFigures
    : [
        ...areaFigures,
        { label: t('figure.age'), value: t('summary.age', { count: age }) },
      ];
}

export function ObjectFigures({ object }: { object: GeoObject }): ReactElement {
  const { t } = useTranslation('objects');
  const format = useFormat();

  return (
    <Row minItemWidth={104}>
      {listFigures(object, t, format).map((figure) => (
        <FigureTile key={figure.label} variant="card" {...figure} />
      ))}
    </Row>
  );
}
