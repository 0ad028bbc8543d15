import type { Operation, Region } from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Sheet,
  type IconName,
  type SheetAction,
  useAdministratorGuard,
} from '../../../../components';
import { useWorkspace } from '../../../../store';
import {
  useRegionDownloads,
  type DownloadState,
} from '../../hooks/useRegionDownloads';
import { useRemoveIfEmpty } from '../../hooks/useRemoveIfEmpty';
import { AddRegionSheet } from './AddRegionSheet';
import type { WorkspaceSheetProps } from './sheetProps';
import { WorkspaceOption } from './WorkspaceOption';

const DOWNLOAD_ICONS: Record<DownloadState, IconName> = {
  absent: 'cloud-outline',
  waiting: 'cloud-offline-outline',
  running: 'cloud-download-outline',
  complete: 'mci:cellphone-check',
};

interface RegionSheetProps extends WorkspaceSheetProps {
  operation: Operation;
  region: Region;
}

export function RegionSheet({
  operation,
  region,
  ...sheetProps
}: RegionSheetProps): ReactElement | null {
  const { t } = useTranslation('menu');
  const { organisation } = useWorkspace();
  const downloads = useRegionDownloads();
  const runAsAdministrator = useAdministratorGuard();
  const removeIfEmpty = useRemoveIfEmpty();
  const [isAdding, setIsAdding] = useState(false);
  const companyRegions = organisation.regions.filter(
    ({ companyId }) => companyId === region.companyId,
  );
  const regions = companyRegions.filter(
    ({ operationId }) => operationId === operation.id,
  );
  const hasAbsentRegion = companyRegions.some(
    (other) => downloads.getState(other) === 'absent',
  );

  function listDownloadActions(option: Region): SheetAction[] {
    // The open region always stays on the device.
    if (option.id === region.id) return [];
    if (downloads.getState(option) === 'absent') {
      return [
        {
          label: t('download.start'),
          description: t('download.startHint'),
          icon: 'cloud-download-outline',
          onPress: () => downloads.startDownload(option),
        },
      ];
    }
    return [
      {
        label: t('download.remove'),
        description: t('download.removeHint'),
        icon: 'mci:cellphone-remove',
        onPress: () => downloads.removeDownload(option),
      },
    ];
  }

  function buildRemoveAction(option: Region): SheetAction {
    return {
      label: t('region.remove'),
      description: t('region.removeHint'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => runAsAdministrator(() => removeIfEmpty(option)),
    };
  }

  if (downloads.isLoading) return null;
  if (isAdding) return <AddRegionSheet operation={operation} {...sheetProps} />;

  return (
    <Sheet
      isOpen
      onClose={sheetProps.onClose}
      title={t('region.switch')}
      subtitle={operation.name}
      footer={
        <>
          {hasAbsentRegion && (
            <Button
              variant="outline"
              icon="cloud-download-outline"
              label={t('download.startAll')}
              onPress={() => downloads.startAllDownloads(region.companyId)}
            />
          )}
          <Button
            variant="outline"
            icon="add"
            label={t('region.add')}
            onPress={() => runAsAdministrator(() => setIsAdding(true))}
          />
        </>
      }
    >
      <View>
        {regions.map((option) => (
          <WorkspaceOption
            key={option.id}
            name={option.name}
            description={downloads.describeState(option)}
            icon={DOWNLOAD_ICONS[downloads.getState(option)]}
            isMuted={downloads.getState(option) !== 'complete'}
            isCurrent={option.id === region.id}
            onPress={() => sheetProps.onSelect({ regionId: option.id })}
            actions={[
              ...listDownloadActions(option),
              buildRemoveAction(option),
            ]}
          />
        ))}
      </View>
    </Sheet>
  );
}
