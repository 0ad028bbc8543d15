import type { AnyDocument } from '@standbook/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MiniMap, Notice, Text } from '../../../../components';
import { listChangedFields } from '../../../../sync';
import { useStyles } from '../../../../theme';
import { useFieldContext } from '../../hooks/useFieldContext';
import { listFieldDifferences } from '../../lib/documentFields';
import { createStyles } from './ComparisonSheet.styles';

interface DifferencesProps {
  lost: AnyDocument;
  current: AnyDocument;
}

export function Differences({ lost, current }: DifferencesProps): ReactElement {
  const styles = useStyles(createStyles);
  const context = useFieldContext([lost, current]);
  const { t } = context;
  const differences = listFieldDifferences(lost, current, context);
  const hasGeometryChanged =
    lost.entity === 'geoObject' &&
    current.entity === 'geoObject' &&
    listChangedFields(lost, current).includes('geometry');

  return (
    <>
      {differences.length === 0 && !hasGeometryChanged && (
        <Notice tone="neutral" message={t('conflict.noDifferences')} />
      )}
      {differences.map(({ label, before, after }, index) => (
        <View key={index} style={styles.field}>
          <Text variant="label">{label}</Text>
          <View style={styles.versions}>
            <View accessible style={[styles.version, styles.ownVersion]}>
              <Text variant="caption" color="info">
                {t('conflict.yours')}
              </Text>
              <Text variant="bodyStrong" selectable>
                {before || '–'}
              </Text>
            </View>
            <View accessible style={styles.version}>
              <Text variant="caption" color="textMuted">
                {t('conflict.current')}
              </Text>
              <Text variant="bodyStrong" selectable>
                {after || '–'}
              </Text>
            </View>
          </View>
        </View>
      ))}
      {hasGeometryChanged && (
        <View style={styles.field}>
          <MiniMap object={lost} previousGeometry={current.geometry} />
          <Text variant="caption" color="textMuted">
            {t('conflict.geometryLegend')}
          </Text>
        </View>
      )}
    </>
  );
}
