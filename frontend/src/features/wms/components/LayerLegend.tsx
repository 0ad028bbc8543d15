import type { MapSize } from '@standbook/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import { Card, Text } from '../../../components';
import { useWmsImage } from '../../../store';
import { useStyles } from '../../../theme';
import { createStyles } from './WmsComponents.styles';

function LegendImage({ uri }: { uri: string }): ReactElement | null {
  const { t } = useTranslation('wms');
  const styles = useStyles(createStyles);
  const [size, setSize] = useState<MapSize | 'unreadable' | null>(null);

  useEffect(() => {
    Image.getSize(
      uri,
      (width, height) => setSize({ width, height }),
      () => setSize('unreadable'),
    );
  }, [uri]);

  if (size === 'unreadable') {
    return <Text color="textMuted">{t('form.legendFailed')}</Text>;
  }
  return (
    size && (
      <View style={styles.legend}>
        <Image
          source={{ uri }}
          accessibilityLabel={t('form.legend')}
          style={{
            width: '100%',
            maxWidth: size.width,
            aspectRatio: size.width / size.height,
          }}
        />
      </View>
    )
  );
}

export function LayerLegend({ url }: { url: string }): ReactElement {
  const { t } = useTranslation(['wms', 'common']);
  const { data, problem } = useWmsImage(url);

  return (
    <Card label={t('form.legend')}>
      {data ? (
        <LegendImage key={url} uri={data} />
      ) : (
        <Text color="textMuted">
          {t(problem ? 'form.legendFailed' : 'common:loading')}
        </Text>
      )}
    </Card>
  );
}
