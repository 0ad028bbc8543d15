import type { Region } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconTile, Text } from '../../../components';
import { getObjectIcon, useStyles, useTheme } from '../../../theme';
import { useHasObjectsQuery } from '../hooks/mapScreenApi';
import { useRegionDownload } from '../hooks/useRegionDownload';
import { createStyles } from './EmptyRegionPrompt.styles';

export function EmptyRegionPrompt({
  region,
}: {
  region: Region;
}): ReactElement | null {
  const { t } = useTranslation(['map', 'imports']);
  const router = useRouter();
  const { objectIconColors } = useTheme();
  const styles = useStyles(createStyles);
  const download = useRegionDownload(region);
  const { currentData: hasObjects } = useHasObjectsQuery(region.id);
  if (hasObjects !== false || download?.isIncomplete !== false) return null;

  return (
    <View style={styles.prompt}>
      <View style={styles.message}>
        <IconTile
          icon={getObjectIcon('stand')}
          tint={objectIconColors.stand}
          size={56}
        />
        <Text variant="subheading" align="center">
          {t('empty.prompt')}
        </Text>
      </View>
      <Button
        variant="outline"
        icon="mci:file-import-outline"
        label={t('imports:open')}
        onPress={() => router.push('/imports/new')}
      />
    </View>
  );
}
