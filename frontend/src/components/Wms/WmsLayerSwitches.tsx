import type { WmsLayer } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  layersChanged,
  selectLayerSettings,
  useAppDispatch,
  useAppSelector,
  useVisibleWmsLayers,
  useWmsLayers,
  wmsVisibilityChanged,
} from '../../store';
import { useStyles } from '../../theme';
import { Divider } from '../Divider';
import { ListRow } from '../ListRow';
import { SwitchRow } from '../SwitchRow';
import { useWmsProbe, useWmsProblemText } from './useWmsProblem';
import { createStyles } from './Wms.styles';

interface LayerSwitchProps {
  layer: WmsLayer;
  isVisible: boolean;
}

function LayerSwitch({ layer, isVisible }: LayerSwitchProps): ReactElement {
  const dispatch = useAppDispatch();
  const getProblemText = useWmsProblemText();
  const { problem } = useWmsProbe(layer, isVisible);

  return (
    <SwitchRow
      icon={problem ? 'alert-circle-outline' : 'map-outline'}
      label={layer.title}
      description={problem ? getProblemText(problem).title : layer.attribution}
      value={isVisible}
      onChange={(value) =>
        dispatch(wmsVisibilityChanged({ layerId: layer.id, isVisible: value }))
      }
    />
  );
}

/** Shows and hides the company's layers on this device. */
export function WmsLayerSwitches({
  onOpenSettings,
}: {
  onOpenSettings: () => void;
}): ReactElement {
  const { t } = useTranslation('wms');
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const { data: layers = [] } = useWmsLayers();
  const visibleIds = useVisibleWmsLayers().map(({ id }) => id);
  const { printsWmsLayers } = useAppSelector(selectLayerSettings);

  return (
    <View style={styles.section}>
      <Divider />
      <ListRow
        title={t('title')}
        subtitle={t(layers.length > 0 ? 'map.deviceOnly' : 'map.noLayers')}
        hasChevron
        onPress={onOpenSettings}
      />
      {[...layers].reverse().map((layer) => (
        <LayerSwitch
          key={layer.id}
          layer={layer}
          isVisible={visibleIds.includes(layer.id)}
        />
      ))}
      {visibleIds.length > 0 && (
        <SwitchRow
          icon="print-outline"
          label={t('map.print')}
          value={printsWmsLayers}
          onChange={(value) =>
            dispatch(layersChanged({ printsWmsLayers: value }))
          }
        />
      )}
    </View>
  );
}
