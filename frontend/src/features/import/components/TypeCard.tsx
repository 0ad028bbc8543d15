import {
  listGeometryKinds,
  refreshColumns,
  suggestTypesByValue,
  type GeometryKind,
  type ImportMapping,
  type ObjectType,
  type SourceLayer,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, SwitchRow } from '../../../components';
import { toCountOptions, useFormat } from '../../../locales';
import { useMappingOptions } from '../hooks/useMappingOptions';
import { describeValues } from '../lib/mappingEdits';
import { ChoiceField } from './ChoiceField';
import { MappingRow } from './MappingRow';

export interface MappingProps {
  layer: SourceLayer;
  mapping: ImportMapping;
  onChange: (mapping: ImportMapping) => void;
}

export function TypeCard({
  layer,
  mapping,
  onChange,
}: MappingProps): ReactElement {
  const { t } = useTranslation('imports');
  const format = useFormat();
  const { listTypeOptions } = useMappingOptions();
  const kinds = listGeometryKinds(layer, mapping.closesLines);
  const candidateColumns = layer.columns.filter(
    ({ values, hasMoreValues }) => values.length > 0 && !hasMoreValues,
  );
  const values =
    layer.columns.find(({ name }) => name === mapping.typeColumn)?.values ?? [];
  const valueCount = values.reduce((sum, { count }) => sum + count, 0);
  const hasBlankValues = valueCount < layer.featureCount;

  function changeTypes(changes: Partial<ImportMapping>): void {
    onChange(refreshColumns(layer, { ...mapping, ...changes }));
  }

  function changeTypeOfKind(kind: GeometryKind, type: ObjectType | null): void {
    changeTypes({
      typesByGeometry: { ...mapping.typesByGeometry, [kind]: type },
    });
  }

  function changeTypeOfValue(value: string, type: ObjectType | null): void {
    const otherRules = mapping.typesByValue.filter(
      (rule) => rule.value !== value,
    );
    changeTypes({ typesByValue: [...otherRules, { value, type }] });
  }

  return (
    <Card label={t('mapping.type')}>
      {layer.closedLineCount > 0 && (
        <SwitchRow
          label={t('mapping.closesLines')}
          description={t(
            'mapping.closedLineCount',
            toCountOptions(format, layer.closedLineCount),
          )}
          value={mapping.closesLines}
          onChange={(closesLines) => changeTypes({ closesLines })}
        />
      )}
      {candidateColumns.length > 0 && (
        <ChoiceField
          label={t('mapping.typeColumn')}
          nullLabel={t('mapping.fixedType')}
          options={candidateColumns.map((column) => ({
            value: column.name,
            label: column.name,
            description: describeValues(column),
          }))}
          value={mapping.typeColumn}
          onChange={(typeColumn) =>
            changeTypes({
              typeColumn,
              typesByValue: suggestTypesByValue(layer, typeColumn, mapping),
            })
          }
        />
      )}
      <View>
        {[...values]
          .sort((first, second) => second.count - first.count)
          .map(({ value, count }) => (
            <MappingRow
              key={value}
              title={value}
              subtitle={t('featureCount', toCountOptions(format, count))}
              nullLabel={t('mapping.leaveOut')}
              options={listTypeOptions(kinds)}
              value={
                mapping.typesByValue.find((rule) => rule.value === value)
                  ?.type ?? null
              }
              onChange={(type) => changeTypeOfValue(value, type)}
            />
          ))}
        {hasBlankValues &&
          kinds.map((kind) => (
            <MappingRow
              key={kind}
              title={t(`geometry.${kind}`)}
              subtitle={t(
                mapping.typeColumn
                  ? 'mapping.blankValue'
                  : 'mapping.allFeatures',
              )}
              nullLabel={t('mapping.leaveOut')}
              options={listTypeOptions([kind])}
              value={mapping.typesByGeometry[kind]}
              onChange={(type) => changeTypeOfKind(kind, type)}
            />
          ))}
      </View>
    </Card>
  );
}
