import { WORKFLOW_STATUSES, WORKFLOW_TYPES } from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipBar,
  ChipGroup,
  Row,
  Sheet,
  toggleValue,
  useAuthorOptions,
  WORKFLOW_ICONS,
  type Option,
} from '../../../components';
import { isOpenFilter, type ListFilters } from '../lib/listFilters';

interface FilterChipProps<Value extends string> {
  label: string;
  /** Replaces the chip's text, which otherwise follows `values`. */
  summary?: string;
  options: Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

function FilterChip<Value extends string>({
  label,
  summary,
  options,
  values,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const { t } = useTranslation(['common', 'map']);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);
  const valueText =
    values.length > 1
      ? t('map:filters.chosenCount', { label, total: values.length })
      : options.find(({ value }) => value === values[0])?.label;

  return (
    <>
      <Chip
        label={summary ?? valueText ?? label}
        isSelected={values.length > 0}
        hasMenu
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={closeSheet}
        title={label}
        footer={
          <Row>
            <Button
              variant="outline"
              label={t('clear')}
              isDisabled={values.length === 0}
              onPress={() => onChange([])}
            />
            <Button label={t('done')} onPress={closeSheet} />
          </Row>
        }
      >
        <ChipGroup
          accessibilityLabel={label}
          options={options}
          value={values}
          onSelect={(value) => onChange(toggleValue(values, value))}
        />
      </Sheet>
    </>
  );
}

interface WorkflowFilterChipsProps {
  filters: ListFilters;
  onChange: (filters: ListFilters) => void;
}

export function WorkflowFilterChips({
  filters,
  onChange,
}: WorkflowFilterChipsProps): ReactElement {
  const { t } = useTranslation(['workflows', 'terms']);
  const authorOptions = useAuthorOptions();

  return (
    <ChipBar>
      <Chip
        role="switch"
        label={t('list.mine')}
        isSelected={filters.isMine}
        onPress={() => onChange({ ...filters, isMine: !filters.isMine })}
      />
      <FilterChip
        label={t('field.status')}
        summary={isOpenFilter(filters.statuses) ? t('list.open') : undefined}
        options={WORKFLOW_STATUSES.map((value) => ({
          value,
          label: t(`terms:workflowStatus.${value}`),
        }))}
        values={filters.statuses}
        onChange={(statuses) => onChange({ ...filters, statuses })}
      />
      <FilterChip
        label={t('field.type')}
        options={WORKFLOW_TYPES.map((value) => ({
          value,
          label: t(`terms:workflowType.${value}`),
          icon: WORKFLOW_ICONS[value],
        }))}
        values={filters.types}
        onChange={(types) => onChange({ ...filters, types })}
      />
      <FilterChip
        label={t('field.createdBy')}
        options={authorOptions}
        values={filters.createdBy}
        onChange={(createdBy) => onChange({ ...filters, createdBy })}
      />
    </ChipBar>
  );
}
