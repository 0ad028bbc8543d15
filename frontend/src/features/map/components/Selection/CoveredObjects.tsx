import type { GeoObject } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native-gesture-handler';

import { Chip, Text } from '../../../../components';
import { getObjectIcon, useStyles } from '../../../../theme';
import { createStyles } from './Selection.styles';

const MAX_CHIP_COUNT = 20;

interface CoveredObjectsProps {
  objects: GeoObject[];
  onSelect: (id: string) => void;
}

/** Makes the objects under the selected one reachable. */
export function CoveredObjects({
  objects,
  onSelect,
}: CoveredObjectsProps): ReactElement | null {
  const { t } = useTranslation('map');
  const styles = useStyles(createStyles);
  if (objects.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.coveredBar}
      contentContainerStyle={styles.coveredObjects}
    >
      <Text variant="label">{t('selection.alsoHere')}</Text>
      {objects.slice(0, MAX_CHIP_COUNT).map(({ id, type, name }) => (
        <Chip
          key={id}
          icon={getObjectIcon(type)}
          label={name}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
}
