import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterSheet, MapButton } from '../../../components';
import {
  countActiveFilters,
  selectMapFilters,
  useAppSelector,
} from '../../../store';

export function FilterButton(): ReactElement {
  const { t } = useTranslation('map');
  const [isOpen, setIsOpen] = useState(false);
  const filters = useAppSelector(selectMapFilters);

  return (
    <>
      <MapButton
        icon="funnel-outline"
        label={t('filters.title')}
        badgeCount={countActiveFilters(filters)}
        onPress={() => setIsOpen(true)}
      />
      <FilterSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
