import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { Text } from '../Text';
import { createStyles } from './Avatar.styles';
import { getInitials } from './getInitials';

interface AvatarProps {
  name: string;
  size?: number;
}

export function Avatar({ name, size = 46 }: AvatarProps): ReactElement {
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.3}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
