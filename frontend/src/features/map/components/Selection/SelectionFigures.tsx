import { skipToken } from '@reduxjs/toolkit/query';
import {
  getGeometryKind,
  OPEN_WORKFLOW_STATUSES,
  type GeoObject,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FigureTile, Row, useIsNarrow } from '../../../../components';
import { useFormat } from '../../../../locales';
import { useCountWorkflowsQuery, usePermissions } from '../../../../store';

export function SelectionFigures({
  object,
}: {
  object: GeoObject;
}): ReactElement | null {
  const { t } = useTranslation(['objects', 'workflows']);
  const format = useFormat();
  const canReadWorkflows = usePermissions().can('workflow', 'r');
  const { data: openCount = 0 } = useCountWorkflowsQuery(
    canReadWorkflows
      ? {
          regionId: object.regionId,
          objectId: object.id,
          statuses: OPEN_WORKFLOW_STATUSES,
        }
      : skipToken,
  );
  const geometryKind = getGeometryKind(object.geometry);
  // A third tile would wrap, and push the panel's buttons out of view.
  const hasRoomForWorkflows = !useIsNarrow() || geometryKind !== 'area';
  if (geometryKind === 'point' && openCount === 0) return null;

  return (
    <Row minItemWidth={96}>
      {geometryKind === 'area' && (
        <FigureTile
          label={t('figure.area')}
          value={format.area(object.areaHa, object.areaM2)}
        />
      )}
      {geometryKind !== 'point' && (
        <FigureTile
          label={t(
            geometryKind === 'area' ? 'figure.perimeter' : 'figure.length',
          )}
          value={format.metres(object.perimeterM)}
        />
      )}
      {canReadWorkflows && hasRoomForWorkflows && (
        <FigureTile
          label={t('workflows:title')}
          value={t('workflows:openCount', {
            formattedCount: format.number(openCount),
          })}
        />
      )}
    </Row>
  );
}
