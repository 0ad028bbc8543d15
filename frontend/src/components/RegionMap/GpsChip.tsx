import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '../../locales';
import { isLocationGranted, type LocationState } from '../hooks/useLocation';
import { MapChip } from './MapChip';

const MAX_GOOD_ACCURACY_M = 15;

export function GpsChip({
  location,
}: {
  location: LocationState;
}): ReactElement | null {
  const { t } = useTranslation('map');
  const format = useFormat();
  const { permission, fix, error } = location;

  if (!isLocationGranted(permission)) return null;
  if (!fix) {
    return (
      <MapChip
        icon="navigate-outline"
        iconColor={error ? 'warning' : 'textMuted'}
        label={t(error ? 'location.noSignal' : 'location.searching')}
      />
    );
  }
  if (fix.accuracyM === null) return null;
  const distance = format.metres(fix.accuracyM);
  return (
    <MapChip
      icon={fix.accuracyM <= MAX_GOOD_ACCURACY_M ? 'navigate' : 'warning'}
      iconColor={fix.accuracyM <= MAX_GOOD_ACCURACY_M ? 'primary' : 'warning'}
      label={t('location.accuracy', { distance })}
      accessibilityLabel={t('location.accuracyLabel', { distance })}
    />
  );
}
