import type { ReactElement } from 'react';
import { View } from 'react-native';
import { isErrorCode, useErrorMessage } from '../../locales';
import { useStyles } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { createStyles } from './Form.styles';

/** `message` is text for the user, or an error code from a schema refinement. */
export function FieldError({ message }: { message: string }): ReactElement {
  const getErrorMessage = useErrorMessage();
  const styles = useStyles(createStyles);

  return (
    <View role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="captionStrong" color="danger" style={styles.fill}>
        {isErrorCode(message) ? getErrorMessage({ code: message }) : message}
      </Text>
    </View>
  );
}
