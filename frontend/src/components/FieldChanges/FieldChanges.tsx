import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Text } from '../Text';
import { createStyles } from './FieldChanges.styles';
import type { FieldChange } from './useFieldChanges';

/** Shows each field in which two versions of a document differ. */
export function FieldChanges({
  changes,
}: {
  changes: FieldChange[];
}): ReactElement {
  const { t } = useTranslation('history');
  const styles = useStyles(createStyles);

  return (
    <>
      {changes.map((change) => (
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
            {change.before}
            {change.before.includes('\n') ? '\n→ ' : ' → '}
            <Text variant="bodyStrong">{change.after}</Text>
          </Text>
        </View>
      ))}
    </>
  );
}
