import {
  listForbiddenTypes,
  listMappedTypes,
  type SourceColumn,
} from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ImportLayer } from '../../../api';
import { Button, Card, Notice, SwitchRow } from '../../../components';
import { usePermissions } from '../../../store';
import { describeValues } from '../lib/mappingEdits';
import { ChoiceField } from './ChoiceField';
import { CodesSheet } from './CodesSheet';
import { ColumnsCard } from './ColumnsCard';
import { StepScreen, type StepProps } from './StepScreen';
import { TypeCard, type MappingProps } from './TypeCard';

interface MappingStepProps extends StepProps, MappingProps {
  layer: ImportLayer;
  onContinue: () => void;
}

export function MappingStep({
  fileName,
  onBack,
  onContinue,
  ...mappingProps
}: MappingStepProps): ReactElement {
  const { t } = useTranslation(['imports', 'terms', 'errors']);
  const { role } = usePermissions();
  const [codedColumn, setCodedColumn] = useState<SourceColumn | null>(null);
  const { layer, mapping, onChange } = mappingProps;
  const types = listMappedTypes(layer, mapping);
  const forbiddenTypes = role
    ? listForbiddenTypes(role, layer, mapping)
    : types;

  return (
    <StepScreen
      step="mapping"
      title={t('mapping.title')}
      fileName={fileName}
      onBack={onBack}
      footer={
        <Button
          label={t('continue')}
          isDisabled={types.length === 0 || forbiddenTypes.length > 0}
          onPress={onContinue}
        />
      }
    >
      {forbiddenTypes.length > 0 && (
        <Notice
          tone="danger"
          icon="lock-closed-outline"
          title={t('errors:PERMISSION_DENIED')}
          message={t('mapping.forbidden', {
            types: forbiddenTypes
              .map((type) => t(`terms:objectType.${type}`))
              .join(', '),
          })}
        />
      )}
      {layer.isMappingRemembered && (
        <Notice
          tone="info"
          icon="time-outline"
          message={t('mapping.remembered')}
        />
      )}
      <TypeCard {...mappingProps} />
      <ColumnsCard {...mappingProps} onOpenCodes={setCodedColumn} />
      <Card label={t('mapping.matching')}>
        <ChoiceField
          label={t('mapping.idColumn')}
          hint={t('mapping.idColumnHint')}
          nullLabel={t('mapping.byGeometry')}
          options={layer.columns
            .filter(
              ({ name, isUnique, values }) =>
                name === mapping.idColumn || (isUnique && values.length > 0),
            )
            .map((column) => ({
              value: column.name,
              label: column.name,
              description: describeValues(column),
            }))}
          value={mapping.idColumn}
          onChange={(idColumn) => onChange({ ...mapping, idColumn })}
        />
        <SwitchRow
          label={t('mapping.update')}
          description={t(`mapping.onMatch.${mapping.onMatch}`)}
          value={mapping.onMatch === 'update'}
          onChange={(isUpdating) =>
            onChange({ ...mapping, onMatch: isUpdating ? 'update' : 'skip' })
          }
        />
      </Card>
      <CodesSheet
        {...mappingProps}
        column={codedColumn}
        onClose={() => setCodedColumn(null)}
      />
    </StepScreen>
  );
}
