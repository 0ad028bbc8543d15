import {
  Children,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStyles } from '../../theme';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { createStyles } from './Row.styles';
import { IsCompactRowContext } from './RowContext';

interface RowProps {
  children: ReactNode;
  /** A child wraps to the next line below this width, which grows with the font scale. */
  minItemWidth?: number;
  /** Sizes each child by its content instead, so that no button's label wraps. */
  fitsContent?: boolean;
}

/** Lays out buttons, fields or tiles side by side in equal widths. */
export function Row({
  children,
  minItemWidth = 132,
  fitsContent = false,
}: RowProps): ReactElement {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsNarrow() && fitsContent;
  const items = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.row}>
      {items.map((item) => (
        <View
          key={item.key}
          style={[
            styles.item,
            !fitsContent && { flexBasis: minItemWidth * fontScale },
          ]}
        >
          <IsCompactRowContext value={isCompact}>{item}</IsCompactRowContext>
        </View>
      ))}
    </View>
  );
}
