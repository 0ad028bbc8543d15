import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../../components';
import { useStyles } from '../../../../theme';
import { createStyles } from './PermissionGrid.styles';

interface PermissionCellProps {
  label: string;
  caption?: string;
  isGranted: boolean;
  onToggle?: () => void;
}

export function PermissionCell({
  label,
  caption,
  isGranted,
  onToggle,
}: PermissionCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const color = isGranted ? 'primary' : 'inputBorder';
  const captionText = caption ? (
    <Text variant="badge" color="textMuted" maxFontSizeMultiplier={1.3}>
      {caption}
    </Text>
  ) : null;

  if (!onToggle) {
    return (
      <View
        accessible
        role="img"
        aria-label={`${label}, ${t(isGranted ? 'yes' : 'no')}`}
        style={styles.cell}
      >
        <Icon
          name={isGranted ? 'mci:check-bold' : 'mci:minus'}
          size={20}
          color={color}
        />
        {captionText}
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isGranted}
      onPress={onToggle}
      style={styles.cell}
    >
      <Icon
        name={isGranted ? 'checkbox' : 'square-outline'}
        size={26}
        color={color}
      />
      {captionText}
    </Touchable>
  );
}
