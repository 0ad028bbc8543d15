import { GEOMETRY_KINDS_BY_TYPE } from '@standbook/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getObjectIcon, useStyles, useTheme, type Theme } from '../../theme';
import { Icon } from '../Icon';
import { AGE_CLASS_YEARS, type LegendEntry } from '../mapStyle';
import { Text } from '../Text';
import { createStyles } from './MapLegend.styles';

interface MapLegendProps {
  entries: readonly LegendEntry[];
  /** `row` wraps the entries across the available width. */
  layout: 'row' | 'column';
}

function describeEntry(
  entry: LegendEntry,
  t: TFunction<['map', 'terms']>,
  theme: Theme,
): { label: string; color: string | undefined } {
  const { ageClassFills, speciesFills, unknownFill } = theme.map;
  switch (entry.kind) {
    case 'type':
      return {
        label: t(`terms:objectType.${entry.type}`),
        color: theme.objectColors[entry.type],
      };
    case 'species':
      return {
        label: t(`legend.species.${entry.group}`),
        color: speciesFills[entry.group],
      };
    case 'unknown':
      return { label: t('legend.unknown'), color: unknownFill };
    case 'ageClass': {
      const age = entry.index * AGE_CLASS_YEARS;
      const label =
        entry.index === ageClassFills.length - 1
          ? t('legend.ageAbove', { age })
          : t('legend.ageRange', { from: age + 1, to: age + AGE_CLASS_YEARS });
      return { label, color: ageClassFills[entry.index] };
    }
  }
}

export function MapLegend({ entries, layout }: MapLegendProps): ReactElement {
  const { t } = useTranslation(['map', 'terms']);
  const theme = useTheme();
  const styles = useStyles(createStyles);

  return (
    <View role="list" aria-label={t('legend.title')} style={styles[layout]}>
      {entries.map((entry) => {
        const { label, color } = describeEntry(entry, t, theme);
        const type = entry.kind === 'type' ? entry.type : 'stand';
        const [geometryKind = 'area'] = GEOMETRY_KINDS_BY_TYPE[type];
        const paint =
          type === 'parcel'
            ? { borderColor: color, borderWidth: 2 }
            : { backgroundColor: color };
        return (
          <View key={label} role="listitem" style={styles.entry}>
            <View style={[styles[geometryKind], paint]}>
              {geometryKind === 'point' && (
                <Icon
                  name={getObjectIcon(type)}
                  size={11}
                  tint={theme.map.onMarker}
                />
              )}
            </View>
            <Text variant="caption" maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
