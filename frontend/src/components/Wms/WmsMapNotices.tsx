import type { WmsLayer } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useStyles } from '../../theme';
import { formatAttribution } from '../../wms';
import { MapChip } from '../RegionMap/MapChip';
import { Text } from '../Text';
import { useWmsProbe, useWmsProblemText } from './useWmsProblem';
import { createStyles } from './Wms.styles';

interface LayerChipProps {
  layer: WmsLayer;
  zoom: number;
}

function LayerChip({ layer, zoom }: LayerChipProps): ReactElement | null {
  const { t } = useTranslation('wms');
  const getProblemText = useWmsProblemText();
  const { problem, retry } = useWmsProbe(layer, true);

  if (problem) {
    const isOffline = problem.kind === 'offline';
    return (
      <MapChip
        icon={isOffline ? 'cloud-offline-outline' : 'refresh'}
        iconColor={isOffline ? 'primary' : 'warning'}
        label={`${layer.title}: ${getProblemText(problem).title}`}
        onPress={isOffline ? undefined : retry}
      />
    );
  }
  return Math.round(zoom) < layer.minZoom ? (
    <MapChip
      icon="mci:magnify-plus-outline"
      label={t('map.zoomIn', { title: layer.title })}
    />
  ) : null;
}

/** Why any of `layers` is not drawn, and who provides them. */
export function WmsMapNotices({
  layers,
  zoom,
}: {
  layers: WmsLayer[];
  zoom: number;
}): ReactElement {
  const styles = useStyles(createStyles);
  const attribution = formatAttribution(layers);

  return (
    <>
      {layers.map((layer) => (
        <LayerChip key={layer.id} layer={layer} zoom={zoom} />
      ))}
      {attribution !== '' && (
        <View style={styles.attribution}>
          <Text variant="caption" color="textMuted" numberOfLines={3}>
            {attribution}
          </Text>
        </View>
      )}
    </>
  );
}
