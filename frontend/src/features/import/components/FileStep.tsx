import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Button,
  Card,
  IconTile,
  Notice,
  ProgressBar,
  Screen,
  Text,
} from '../../../components';
import { useErrorMessage } from '../../../locales';
import { selectIsOffline, useAppSelector, useWorkspace } from '../../../store';
import { useStyles } from '../../../theme';
import type { Activity } from '../hooks/useImportSource';
import { EarlierImports } from './EarlierImports';
import { createStyles } from './Import.styles';

const FORMAT_NAMES = [
  'Shapefile',
  'GeoPackage',
  'GeoJSON',
  'KML · KMZ',
  'GPX',
  'CSV',
];

const UPLOAD_PROGRESS_SHARE = 0.8;
/** The server reports no progress while it reads. */
const READING_PROGRESS = 0.9;

interface FileStepProps {
  activity: Activity | null;
  error: unknown;
  onChooseFiles: () => Promise<void>;
  onCancel: () => void;
}

export function FileStep({
  activity,
  error,
  onChooseFiles,
  onCancel,
}: FileStepProps): ReactElement {
  const { t } = useTranslation(['imports', 'common']);
  const styles = useStyles(createStyles);
  const getErrorMessage = useErrorMessage();
  const { region } = useWorkspace();
  const isOffline = useAppSelector(selectIsOffline);

  return (
    <Screen
      title={t('title')}
      subtitle={region && t('file.destination', { region: region.name })}
      footer={
        activity ? (
          <Button
            variant="outline"
            label={t('common:cancel')}
            onPress={onCancel}
          />
        ) : (
          <Button
            label={t('file.choose')}
            icon="folder-open-outline"
            isDisabled={isOffline}
            onPress={onChooseFiles}
          />
        )
      }
    >
      {isOffline && (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          title={t('common:needsConnection')}
          message={t('file.offline')}
        />
      )}
      {error !== undefined && (
        <Notice
          tone="danger"
          title={t('file.failed')}
          message={getErrorMessage(error)}
        />
      )}
      {activity && (
        <Card>
          <Text variant="bodyStrong" aria-live="polite">
            {t(`file.${activity.kind}`)}
          </Text>
          <ProgressBar
            progress={
              activity.kind === 'uploading'
                ? activity.progress * UPLOAD_PROGRESS_SHARE
                : READING_PROGRESS
            }
            accessibilityLabel={t(`file.${activity.kind}`)}
          />
        </Card>
      )}
      <Card>
        <View style={styles.intro}>
          <IconTile icon="mci:layers-plus" size={64} />
          <Text variant="heading" align="center">
            {t('file.heading')}
          </Text>
          <Text color="textMuted" align="center">
            {t('file.message')}
          </Text>
          <View style={styles.formats}>
            {FORMAT_NAMES.map((name) => (
              <Badge key={name} label={name} />
            ))}
          </View>
          <Text variant="caption" color="textMuted" align="center">
            {t('file.hint')}
          </Text>
        </View>
      </Card>
      {!isOffline && <EarlierImports />}
    </Screen>
  );
}
