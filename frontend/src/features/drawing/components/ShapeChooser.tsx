import { GEOMETRY_KINDS_BY_TYPE, type GeometryKind } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup, type IconName } from '../../../components';
import type { DrawingDraft } from '../../../store';

const MEASURE_KINDS: readonly GeometryKind[] = ['area', 'line'];

const KIND_ICONS: Record<GeometryKind, IconName> = {
  point: 'mci:map-marker-outline',
  line: 'mci:vector-polyline',
  area: 'mci:vector-polygon',
};

interface ShapeChooserProps {
  draft: DrawingDraft;
  onSelect: (kind: GeometryKind) => void;
}

/** Offered while the sketch is empty, if the target allows more than one geometry kind. */
export function ShapeChooser({
  draft,
  onSelect,
}: ShapeChooserProps): ReactElement | null {
  const { t } = useTranslation('drawing');
  const kinds = draft.objectType
    ? GEOMETRY_KINDS_BY_TYPE[draft.objectType]
    : MEASURE_KINDS;
  const isEmpty = draft.sketch.paths.every(
    (path) => path.vertices.length === 0,
  );
  if (kinds.length < 2 || !isEmpty) return null;

  return (
    <ChipGroup
      accessibilityLabel={t('kind.label')}
      options={kinds.map((kind) => ({
        value: kind,
        label: t(`kind.${kind}`),
        icon: KIND_ICONS[kind],
      }))}
      value={draft.sketch.kind}
      onSelect={onSelect}
    />
  );
}
