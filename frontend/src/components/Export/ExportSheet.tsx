import { EXPORT_FORMATS, type ExportFormat } from '@standbook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toCountOptions, useFormat } from '../../locales';
import { selectIsOffline, useAppSelector } from '../../store';
import { useStyles } from '../../theme';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { RadioCard } from '../RadioCard';
import { Sheet } from '../Sheet';
import { createStyles } from './Export.styles';
import { useCancellableAction } from './useCancellableAction';
import { useShareObjects } from './useShareObjects';

export interface ExportSheetProps {
  isOpen: boolean;
  onClose: () => void;
  objectCount: number;
  listObjectIds: () => Promise<string[]> | string[];
}

export function ExportSheet({
  isOpen,
  onClose,
  objectCount,
  listObjectIds,
}: ExportSheetProps): ReactElement {
  const { t } = useTranslation('export');
  const formatter = useFormat();
  const styles = useStyles(createStyles);
  const shareObjects = useShareObjects();
  const action = useCancellableAction();
  const isOffline = useAppSelector(selectIsOffline);
  const [chosenFormat, setChosenFormat] = useState<ExportFormat>('geopackage');
  const format = isOffline ? 'geojson' : chosenFormat;

  async function exportObjects(): Promise<void> {
    const isShared = await action.run(async (signal) =>
      shareObjects({ format, objectIds: await listObjectIds() }, signal),
    );
    if (isShared) onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={() => {
        action.cancel();
        onClose();
      }}
      title={t('sheet.title', toCountOptions(formatter, objectCount))}
      subtitle={t('sheet.subtitle')}
      footer={
        <Button
          icon="share-outline"
          label={t('sheet.submit', { name: t(`formats.${format}.name`) })}
          isLoading={action.isRunning}
          onPress={exportObjects}
        />
      }
    >
      <View
        role="radiogroup"
        aria-label={t('sheet.format')}
        style={styles.formats}
      >
        {(isOffline ? [format] : EXPORT_FORMATS).map((option) => (
          <RadioCard
            key={option}
            title={t(`formats.${option}.name`)}
            description={t(`formats.${option}.hint`)}
            isSelected={option === format}
            isDisabled={action.isRunning}
            onPress={() => setChosenFormat(option)}
          />
        ))}
      </View>
      {isOffline && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message={t('sheet.offline')}
        />
      )}
    </Sheet>
  );
}
