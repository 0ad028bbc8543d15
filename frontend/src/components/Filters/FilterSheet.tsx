import { OBJECT_TYPES, WORKFLOW_STATUSES } from '@standbook/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ObjectStatus } from '../../database';
import {
  countActiveFilters,
  filtersChanged,
  filtersCleared,
  selectMapFilters,
  selectObjectFilters,
  useAppDispatch,
  useAppSelector,
  usePermissions,
} from '../../store';
import { getObjectIcon, useStyles } from '../../theme';
import { Button } from '../Button';
import { ChipGroup } from '../ChipGroup';
import { toggleValue } from '../OptionList';
import { Row } from '../Row';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { createStyles } from './Filters.styles';
import { useAuthorOptions } from './useAuthorOptions';

interface FilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  canShowDeleted?: boolean;
}

function Section({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.section}>
      <Text variant="label">{title}</Text>
      {children}
    </View>
  );
}

export function FilterSheet({
  isOpen,
  onClose,
  canShowDeleted = false,
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation(['map', 'terms', 'common']);
  const dispatch = useAppDispatch();
  const filters = useAppSelector(
    canShowDeleted ? selectObjectFilters : selectMapFilters,
  );
  const { can } = usePermissions();
  const authorOptions = useAuthorOptions();
  const typeOptions = OBJECT_TYPES.filter((type) => can(type, 'r')).map(
    (type) => ({
      value: type,
      label: t(`terms:objectType.${type}`),
      icon: getObjectIcon(type),
    }),
  );
  const statuses: ObjectStatus[] = canShowDeleted
    ? ['active', 'archived', 'deleted']
    : ['active', 'archived'];

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('filters.title')}
      subtitle={t('filters.subtitle')}
      footer={
        <Row>
          <Button
            variant="outline"
            label={t('filters.clear')}
            isDisabled={countActiveFilters(filters) === 0}
            onPress={() => dispatch(filtersCleared())}
          />
          <Button label={t('common:done')} onPress={onClose} />
        </Row>
      }
    >
      <Section title={t('filters.type')}>
        <ChipGroup
          accessibilityLabel={t('filters.type')}
          options={typeOptions}
          value={filters.types}
          onSelect={(type) =>
            dispatch(
              filtersChanged({ types: toggleValue(filters.types, type) }),
            )
          }
        />
      </Section>
      <Section title={t('filters.createdBy')}>
        <ChipGroup
          accessibilityLabel={t('filters.createdBy')}
          options={authorOptions}
          value={filters.createdBy}
          onSelect={(userId) =>
            dispatch(
              filtersChanged({
                createdBy: toggleValue(filters.createdBy, userId),
              }),
            )
          }
        />
      </Section>
      <Section title={t('filters.status')}>
        <ChipGroup
          accessibilityLabel={t('filters.status')}
          options={statuses.map((value) => ({
            value,
            label: t(`filters.statuses.${value}`),
          }))}
          value={filters.status}
          onSelect={(status) => dispatch(filtersChanged({ status }))}
        />
      </Section>
      {can('workflow', 'r') && (
        <Section title={t('filters.workflowStatus')}>
          <ChipGroup
            accessibilityLabel={t('filters.workflowStatus')}
            options={WORKFLOW_STATUSES.map((value) => ({
              value,
              label: t(`terms:workflowStatus.${value}`),
            }))}
            value={filters.workflowStatuses}
            onSelect={(status) =>
              dispatch(
                filtersChanged({
                  workflowStatuses: toggleValue(
                    filters.workflowStatuses,
                    status,
                  ),
                }),
              )
            }
          />
        </Section>
      )}
    </Sheet>
  );
}
