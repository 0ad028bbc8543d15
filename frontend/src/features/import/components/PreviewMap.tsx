import { fitCamera, type SourceLayer } from '@standbook/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useServices } from '../../../platform';
import { useStyles, useTheme } from '../../../theme';
import { buildPreviewScene } from '../lib/previewScene';
import { createStyles, MAP_HEIGHT } from './Import.styles';

const NO_PADDING = { top: 0, right: 0, bottom: 0, left: 0 };

/** The street map shows place names, by which the user can tell a wrong coordinate system. */
export function PreviewMap({ layer }: { layer: SourceLayer }): ReactElement {
  const { t } = useTranslation('imports');
  const theme = useTheme();
  const styles = useStyles(createStyles);
  const { MapView } = useServices();
  const width =
    Math.min(useWindowDimensions().width, theme.sizes.maxContentWidth) -
    2 * theme.spacing.lg;
  const scene = useMemo(
    () => buildPreviewScene(layer.previewGeometries, theme),
    [layer, theme],
  );

  return (
    <View style={styles.map}>
      <MapView
        {...scene}
        accessibilityLabel={t('preview.mapLabel', { layer: layer.name })}
        baseMap="road"
        colorScheme={theme.scheme}
        backgroundColor={theme.map.background}
        initialCamera={fitCamera(layer.bounds, { width, height: MAP_HEIGHT })}
        padding={NO_PADDING}
      />
    </View>
  );
}
