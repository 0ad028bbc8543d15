import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormat } from '../../locales';
import {
  layersChanged,
  selectLayerSettings,
  useAppDispatch,
  useAppSelector,
  type LayerSettings,
} from '../../store';
import { useStyles } from '../../theme';
import { ChipGroup } from '../ChipGroup';
import { Slider } from '../Slider';
import { SwitchRow } from '../SwitchRow';
import { Text } from '../Text';
import { BaseMapTile } from './BaseMapTile';
import { createStyles } from './Layers.styles';

const BASE_MAPS = ['road', 'satellite', 'plain'] as const;
const STAND_COLORINGS = ['type', 'ageClass', 'species'] as const;

export function LayerControls(): ReactElement {
  const { t } = useTranslation('map');
  const format = useFormat();
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const layers = useAppSelector(selectLayerSettings);

  function changeLayers(change: Partial<LayerSettings>): void {
    dispatch(layersChanged(change));
  }

  return (
    <>
      <View
        role="radiogroup"
        aria-label={t('layers.background')}
        style={styles.tiles}
      >
        {BASE_MAPS.map((baseMap) => (
          <BaseMapTile
            key={baseMap}
            baseMap={baseMap}
            isSelected={baseMap === layers.baseMap}
            onPress={() => changeLayers({ baseMap })}
          />
        ))}
      </View>
      <Slider
        label={t('layers.opacity')}
        value={layers.opacityPercent}
        minimum={25}
        maximum={100}
        step={5}
        formatValue={format.percent}
        onChange={(opacityPercent) => changeLayers({ opacityPercent })}
      />
      <View style={styles.section}>
        <Text variant="bodyStrong">{t('layers.coloring')}</Text>
        <ChipGroup
          accessibilityLabel={t('layers.coloring')}
          options={STAND_COLORINGS.map((value) => ({
            value,
            label: t(`layers.standColoring.${value}`),
          }))}
          value={layers.standColoring}
          onSelect={(standColoring) => changeLayers({ standColoring })}
        />
      </View>
      <SwitchRow
        label={t('layers.labels')}
        value={layers.hasLabels}
        onChange={(hasLabels) => changeLayers({ hasLabels })}
      />
    </>
  );
}
