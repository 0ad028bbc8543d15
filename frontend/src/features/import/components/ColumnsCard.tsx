import {
  isRepeatableTarget,
  listMappedTypes,
  type ColumnTarget,
  type SourceColumn,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Divider, Icon, ListRow, Text } from '../../../components';
import { toCountOptions, useFormat } from '../../../locales';
import { useMappingOptions } from '../hooks/useMappingOptions';
import {
  assignTarget,
  describeValues,
  getColumnMapping,
  listCodes,
} from '../lib/mappingEdits';
import { ChoiceField } from './ChoiceField';
import { MappingRow } from './MappingRow';
import type { MappingProps } from './TypeCard';

const REFERENCE_YEAR_COUNT = 50;

interface ColumnsCardProps extends MappingProps {
  onOpenCodes: (column: SourceColumn) => void;
}

function listReferenceYears(): { value: string; label: string }[] {
  const currentYear = new Date().getFullYear();
  return Array.from({ length: REFERENCE_YEAR_COUNT }, (_item, index) => {
    const year = String(currentYear - index);
    return { value: year, label: year };
  });
}

export function ColumnsCard({
  layer,
  mapping,
  onChange,
  onOpenCodes,
}: ColumnsCardProps): ReactElement | null {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const types = listMappedTypes(layer, mapping);
  const targetOptions = useMappingOptions().listTargetOptions(types);
  const columns = layer.columns.filter(({ values }) => values.length > 0);
  const hasTarget = (target: ColumnTarget): boolean =>
    mapping.columns.some((entry) => entry.target === target);
  if (columns.length === 0) return null;

  function renderCodesRow(column: SourceColumn): ReactElement | null {
    const codes = listCodes(column, mapping, types)?.codes ?? [];
    if (codes.length === 0) return null;
    const unknownCount = codes.filter(({ term }) => term === null).length;
    const title = t('codes.open', toCountOptions(format, codes.length));
    return (
      <ListRow
        title={title}
        titleColor="primary"
        leading={<Icon name="return-down-forward" size={20} />}
        accessibilityLabel={`${column.name}: ${title}`}
        hasChevron={unknownCount === 0}
        trailing={
          unknownCount > 0 && (
            <Badge
              tone="warning"
              label={t('codes.unknown', toCountOptions(format, unknownCount))}
            />
          )
        }
        onPress={() => onOpenCodes(column)}
      />
    );
  }

  return (
    <Card label={t('mapping.columns')}>
      <Text variant="caption" color="textMuted">
        {t(
          hasTarget('name')
            ? 'mapping.columnsHint'
            : 'mapping.columnsHintWithoutName',
        )}
      </Text>
      <View>
        {columns.map((column) => {
          const { target } = getColumnMapping(mapping, column.name);
          return (
            <View key={column.name}>
              <Divider />
              <MappingRow
                title={column.name}
                subtitle={describeValues(column)}
                options={targetOptions}
                value={target}
                isAssigned={!isRepeatableTarget(target)}
                onChange={(nextTarget) =>
                  onChange(assignTarget(mapping, column.name, nextTarget))
                }
              />
              {renderCodesRow(column)}
            </View>
          );
        })}
      </View>
      {hasTarget('age') && !hasTarget('referenceYear') && (
        <ChoiceField
          label={t('targets.referenceYear')}
          hint={t('mapping.referenceYearHint')}
          options={listReferenceYears()}
          value={String(mapping.referenceYear)}
          onChange={(year) =>
            onChange({ ...mapping, referenceYear: Number(year) })
          }
        />
      )}
    </Card>
  );
}
