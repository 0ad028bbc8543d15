import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { Text } from '../Text';
import { createStyles } from './States.styles';

interface EmptyStateProps {
  icon: IconName;
  iconTint?: string;
  title: string;
  /** Says what to do next. */
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => unknown };
}

export function EmptyState({
  icon,
  iconTint,
  title,
  message,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.state}>
      <IconTile icon={icon} tint={iconTint} size={64} />
      <View style={styles.texts}>
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant="outline" {...action} style={styles.action} />}
    </View>
  );
}
