import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PlannedArea } from '../../database';
import { useListRestrictedNamesQuery } from '../../store';
import { useNameList } from '../hooks/useNameList';
import { Notice } from '../Notice';

interface RestrictionPreviewProps {
  area: PlannedArea;
  isRoad: boolean;
}

/** Says what `area` will restrict once it is saved as an inactive other area. */
export function RestrictionPreview({
  area: { id, regionId, geometry },
  isRoad,
}: RestrictionPreviewProps): ReactElement | null {
  const { t } = useTranslation('objects');
  const listNames = useNameList();
  const { data: names } = useListRestrictedNamesQuery({
    id,
    regionId,
    geometry,
  });
  if (!names) return null;

  const lines = [
    listNames(names),
    t('restriction.previewMessage'),
    isRoad && t('restriction.roadHint'),
  ];
  return (
    <Notice
      icon="lock-closed"
      title={t('restriction.previewTitle', { count: names.length })}
      message={lines.filter(Boolean).join('\n')}
    />
  );
}
