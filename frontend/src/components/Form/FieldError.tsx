import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { createStyles } from './Form.styles';

export function FieldError({ message }: { message: string }): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="captionStrong" color="danger" style={styles.fill}>
        {message}
      </Text>
    </View>
  );
}
