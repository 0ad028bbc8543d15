import type { MapSize } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';

import { Notice } from '../../../components';
import {
  selectRegionCamera,
  selectRegionId,
  useAppSelector,
  useWmsImage,
} from '../../../store';
import { useStyles, useTheme } from '../../../theme';
import {
  buildGetMapUrl,
  coversPosition,
  getPreviewBounds,
  type OfferedLayer,
  type WmsSource,
} from '../../../wms';
import { ProblemNotice } from './ProblemNotice';
import { createStyles } from './WmsComponents.styles';

const PREVIEW_SIZE: MapSize = { width: 640, height: 400 };

interface LayerPreviewProps {
  source: WmsSource;
  /** Undefined while the server's description is loading. */
  offeredLayer: OfferedLayer | undefined;
  opacityPercent: number;
}

export function LayerPreview({
  source,
  offeredLayer,
  opacityPercent,
}: LayerPreviewProps): ReactElement {
  const { t } = useTranslation(['wms', 'common']);
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const camera = useAppSelector((state) =>
    selectRegionCamera(state, selectRegionId(state) ?? ''),
  );
  const bounds =
    offeredLayer && getPreviewBounds(offeredLayer, camera, PREVIEW_SIZE);
  const image = useWmsImage(
    bounds ? buildGetMapUrl(source, bounds, PREVIEW_SIZE) : null,
  );

  if (image.problem) {
    return <ProblemNotice problem={image.problem} onRetry={image.retry} />;
  }
  return (
    <>
      <View style={styles.preview}>
        {image.data ? (
          <Image
            source={{ uri: image.data }}
            accessibilityLabel={t('form.preview')}
            style={[styles.previewImage, { opacity: opacityPercent / 100 }]}
          />
        ) : (
          <ActivityIndicator
            aria-label={t('common:loading')}
            color={colors.primary}
          />
        )}
      </View>
      {offeredLayer &&
        camera &&
        !coversPosition(offeredLayer, camera.center) && (
          <Notice tone="info" message={t('form.outsideExtent')} />
        )}
    </>
  );
}
