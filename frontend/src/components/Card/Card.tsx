import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useStyles } from '../../theme';
import { Divider } from '../Divider';
import { Text } from '../Text';
import { createStyles } from './Card.styles';

interface CardProps {
  children: ReactNode;
  /** The uppercase section label. */
  label?: string;
  /** Shown opposite the label. */
  accessory?: ReactNode;
  /** `list` separates its children with dividers; `brand` is the dark green highlight card. */
  variant?: 'default' | 'list' | 'brand';
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function insertDividers(children: ReactNode): ReactNode {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Divider />}
        {child}
      </Fragment>
    ));
}

export function Card({
  children,
  label,
  accessory,
  variant = 'default',
  style,
  testID,
}: CardProps): ReactElement {
  const styles = useStyles(createStyles);
  const isList = variant === 'list';
  const isBrand = variant === 'brand';

  return (
    <View
      style={[
        styles.card,
        isList && styles.list,
        isBrand && styles.brand,
        style,
      ]}
      testID={testID}
    >
      {label !== undefined && (
        <View style={[styles.header, isList && styles.listHeader]}>
          <Text
            variant="label"
            role="heading"
            color={isBrand ? 'onBrandMuted' : 'textMuted'}
            style={styles.label}
          >
            {label}
          </Text>
          {accessory}
        </View>
      )}
      {isList ? insertDividers(children) : children}
    </View>
  );
}
