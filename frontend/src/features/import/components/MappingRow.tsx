import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { useStyles } from '../../../theme';
import { createStyles } from './Import.styles';
import { getChoiceLabel, OptionSheet, type ChoiceProps } from './OptionSheet';

interface MappingRowProps<
  Value extends string | null,
> extends ChoiceProps<Value> {
  title: string;
  subtitle: string;
  /** Highlights the row's value. Defaults to whether it has one. */
  isAssigned?: boolean;
}

/** Something of the file on the left, and what it becomes on the right. */
export function MappingRow<Value extends string | null>({
  title,
  subtitle,
  isAssigned,
  ...choice
}: MappingRowProps<Value>): ReactElement {
  const styles = useStyles(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const label = getChoiceLabel(choice);
  const isHighlighted = isAssigned ?? choice.value !== null;
  const color = isHighlighted ? 'primary' : 'textMuted';

  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.mappingRow}>
        <View style={styles.mappingSource}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        </View>
        <View
          style={[styles.mappingTarget, isHighlighted && styles.assignedTarget]}
        >
          <Text
            variant={isHighlighted ? 'captionStrong' : 'caption'}
            color={color}
            style={styles.mappingLabel}
          >
            {label}
          </Text>
          <Icon name="chevron-down" size={16} color={color} />
        </View>
      </Touchable>
      <OptionSheet
        {...choice}
        title={title}
        subtitle={subtitle}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
