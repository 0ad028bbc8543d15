import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectObjectFilters, useAppSelector } from '../../store';
import { Chip } from '../Chip';
import { ChipBar } from '../ChipBar';
import { FilterSheet } from './FilterSheet';
import { useAuthorOptions } from './useAuthorOptions';

/** One chip for each filter, showing its value. Each opens the filter sheet. */
export function FilterChips(): ReactElement {
  const { t } = useTranslation(['map', 'terms']);
  const [isOpen, setIsOpen] = useState(false);
  const { types, createdBy, status, workflowStatuses } =
    useAppSelector(selectObjectFilters);
  const authorOptions = useAuthorOptions();
  const valuesByFilter = {
    type: types.map((type) => t(`terms:objectType.${type}`)),
    createdBy: authorOptions
      .filter(({ value }) => createdBy.includes(value))
      .map(({ label }) => label),
    status: [
      ...(status === 'active' ? [] : [t(`filters.statuses.${status}`)]),
      ...workflowStatuses.map((value) => t(`terms:workflowStatus.${value}`)),
    ],
  };

  return (
    <>
      <ChipBar>
        {(['type', 'createdBy', 'status'] as const).map((filter) => {
          const values = valuesByFilter[filter];
          const label = t(`filters.${filter}`);
          return (
            <Chip
              key={filter}
              label={
                values.length > 1
                  ? t('filters.chosenCount', { label, total: values.length })
                  : (values[0] ?? label)
              }
              isSelected={values.length > 0}
              hasMenu
              onPress={() => setIsOpen(true)}
            />
          );
        })}
      </ChipBar>
      <FilterSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        canShowDeleted
      />
    </>
  );
}
