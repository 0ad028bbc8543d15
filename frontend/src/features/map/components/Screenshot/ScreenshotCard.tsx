import type { MapPadding, MapSize } from '@standbook/domain';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

import {
  MapLegend,
  ScaleBar,
  Text,
  type LegendEntry,
} from '../../../../components';
import { useFormat } from '../../../../locales';
import { useVisibleWmsLayers } from '../../../../store';
import { useStyles } from '../../../../theme';
import { formatAttribution } from '../../../../wms';
import { createStyles } from './Screenshot.styles';

export interface MapSnapshot {
  uri: string;
  /** Of the map view that `uri` shows. */
  size: MapSize;
  padding: MapPadding;
  metersPerPoint: number;
  regionName: string;
  takenAt: number;
  legend: LegendEntry[];
}

interface ScreenshotCardProps {
  ref: Ref<View>;
  snapshot: MapSnapshot;
  onImageLoad: () => void;
}

/** The picture that is saved. It crops only the padding, which leaves Google's logo in. */
export function ScreenshotCard({
  ref,
  snapshot,
  onImageLoad,
}: ScreenshotCardProps): ReactElement {
  const { t } = useTranslation('map');
  const format = useFormat();
  const styles = useStyles(createStyles);
  const attribution = formatAttribution(useVisibleWmsLayers());
  const { size, padding } = snapshot;
  const [width, setWidth] = useState(size.width);
  const scale = width / size.width;

  return (
    <View
      ref={ref}
      collapsable={false}
      style={styles.card}
      onLayout={({ nativeEvent: { layout } }) => setWidth(layout.width)}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text variant="subheading">{snapshot.regionName}</Text>
          <Text variant="caption" color="textMuted">
            {format.dateTime(snapshot.takenAt)}
          </Text>
          {attribution !== '' && (
            <Text variant="caption" color="textMuted">
              {attribution}
            </Text>
          )}
        </View>
        <ScaleBar metersPerPoint={snapshot.metersPerPoint / scale} />
      </View>
      <View
        style={[
          styles.picture,
          { height: (size.height - padding.top - padding.bottom) * scale },
        ]}
      >
        <Image
          source={{ uri: snapshot.uri }}
          accessibilityLabel={t('screenshot.preview')}
          fadeDuration={0}
          onLoad={onImageLoad}
          style={{
            width,
            height: size.height * scale,
            marginTop: -padding.top * scale,
          }}
        />
      </View>
      {snapshot.legend.length > 0 && (
        <View style={styles.legend}>
          <MapLegend entries={snapshot.legend} layout="row" />
        </View>
      )}
    </View>
  );
}
