import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { createStyles } from './Divider.styles';

export function Divider(): ReactElement {
  const styles = useStyles(createStyles);
  return <View style={styles.divider} />;
}
