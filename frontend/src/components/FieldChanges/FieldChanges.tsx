import type { GeoObject } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Text } from '../Text';
import { createStyles } from './FieldChanges.styles';
import { useFieldChanges } from './useFieldChanges';

interface FieldChangesProps {
  before: GeoObject;
  after: GeoObject;
}

/** Shows each field in which two versions of an object differ. */
export function FieldChanges({
  before,
  after,
}: FieldChangesProps): ReactElement {
  const { t } = useTranslation('history');
  const styles = useStyles(createStyles);
  const listChanges = useFieldChanges();

  return (
    <>
      {listChanges(before, after).map((change) => (
        <View
          key={change.label}
          accessible
          accessibilityLabel={t('change', change)}
          role="group"
          style={styles.change}
        >
          <Text variant="caption" color="textMuted">
            {change.label}
          </Text>
          <Text color="textMuted">
            {change.before} → <Text variant="bodyStrong">{change.after}</Text>
          </Text>
        </View>
      ))}
    </>
  );
}
