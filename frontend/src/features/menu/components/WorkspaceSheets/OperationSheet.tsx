import type { Company, Operation } from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Sheet, useAdministratorGuard } from '../../../../components';
import { useWorkspace } from '../../../../store';
import { useRemoveIfEmpty } from '../../hooks/useRemoveIfEmpty';
import { AddOperationSheet } from './AddOperationSheet';
import { AddRegionSheet } from './AddRegionSheet';
import type { WorkspaceSheetProps } from './sheetProps';
import { WorkspaceOption } from './WorkspaceOption';

interface OperationSheetProps extends WorkspaceSheetProps {
  company: Company;
  operation: Operation;
}

export function OperationSheet({
  company,
  operation,
  ...sheetProps
}: OperationSheetProps): ReactElement {
  const { t } = useTranslation('menu');
  const { organisation } = useWorkspace();
  const runAsAdministrator = useAdministratorGuard();
  const removeIfEmpty = useRemoveIfEmpty();
  const [isAdding, setIsAdding] = useState(false);
  const [emptyOperation, setEmptyOperation] = useState<Operation | null>(null);
  const operations = organisation.operations.filter(
    ({ companyId }) => companyId === company.id,
  );

  function countRegions({ id }: Operation): number {
    return organisation.regions.filter(({ operationId }) => operationId === id)
      .length;
  }

  function selectOperation(selected: Operation): void {
    if (selected.id === operation.id) sheetProps.onClose();
    // An operation cannot be opened until it has a region.
    else if (countRegions(selected) === 0)
      runAsAdministrator(() => setEmptyOperation(selected));
    else sheetProps.onSelect({ operationId: selected.id });
  }

  if (isAdding) return <AddOperationSheet {...sheetProps} />;
  if (emptyOperation)
    return <AddRegionSheet operation={emptyOperation} {...sheetProps} />;

  return (
    <Sheet
      isOpen
      onClose={sheetProps.onClose}
      title={t('operation.switch')}
      subtitle={company.name}
      footer={
        <Button
          variant="outline"
          icon="add"
          label={t('operation.add')}
          onPress={() => runAsAdministrator(() => setIsAdding(true))}
        />
      }
    >
      <View>
        {operations.map((option) => (
          <WorkspaceOption
            key={option.id}
            name={option.name}
            description={t('operation.regionCount', {
              count: countRegions(option),
            })}
            icon="mci:home-variant-outline"
            isCurrent={option.id === operation.id}
            onPress={() => selectOperation(option)}
            actions={[
              {
                label: t('operation.remove'),
                description: t('operation.removeHint'),
                icon: 'trash-outline',
                isDestructive: true,
                onPress: () => runAsAdministrator(() => removeIfEmpty(option)),
              },
            ]}
          />
        ))}
      </View>
    </Sheet>
  );
}
