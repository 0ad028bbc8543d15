import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../theme';
import { createStyles } from './Row.styles';

interface RowProps {
  children: ReactNode;
  /** A child wraps to the next line below this width, which grows with the font scale. */
  minItemWidth?: number;
}

/** Lays out buttons, fields or tiles side by side in equal widths. */
export function Row({ children, minItemWidth = 132 }: RowProps): ReactElement {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const items = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.row}>
      {items.map((item) => (
        <View
          key={item.key}
          style={[styles.item, { flexBasis: minItemWidth * fontScale }]}
        >
          {item}
        </View>
      ))}
    </View>
  );
}
