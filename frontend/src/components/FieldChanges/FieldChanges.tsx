import type { GeoObject } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listChangedFields } from '../../sync';
import { useStyles } from '../../theme';
import { Text } from '../Text';
import { createStyles } from './FieldChanges.styles';
import { useFieldText } from './useFieldText';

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
  const describeField = useFieldText();
  const changes = listChangedFields(before, after).flatMap((path) => {
    const oldField = describeField(before, path);
    const newField = describeField(after, path);
    return oldField && newField
      ? { label: newField.label, before: oldField.text, after: newField.text }
      : [];
  });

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
            {change.before} → <Text variant="bodyStrong">{change.after}</Text>
          </Text>
        </View>
      ))}
    </>
  );
}
