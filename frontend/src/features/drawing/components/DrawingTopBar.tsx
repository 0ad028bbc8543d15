import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  IconButton,
  OverflowMenu,
  Text,
  type SheetAction,
} from '../../../components';
import { useStyles } from '../../../theme';
import { createStyles } from './DrawingTopBar.styles';

interface DrawingTopBarProps {
  title: string;
  hint: string;
  actions: SheetAction[];
  onClose: () => void;
}

export function DrawingTopBar({
  title,
  hint,
  actions,
  onClose,
}: DrawingTopBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.bar}>
      <IconButton
        icon="close"
        variant="plain"
        label={t('close')}
        onPress={onClose}
      />
      <View style={styles.titles}>
        <Text variant="subheading" role="heading" numberOfLines={1}>
          {title}
        </Text>
        <Text
          variant="caption"
          color="textMuted"
          aria-live="polite"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {hint}
        </Text>
      </View>
      {actions.length > 0 && <OverflowMenu variant="plain" actions={actions} />}
    </View>
  );
}
