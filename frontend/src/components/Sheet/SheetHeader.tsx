import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { createStyles } from './Sheet.styles';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onClose: () => void;
}

export function SheetHeader({
  title,
  subtitle,
  leading,
  onClose,
}: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <View style={styles.header}>
      {leading}
      <View style={styles.titles}>
        <Text variant="heading" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <IconButton
        variant="plain"
        icon="close"
        color="textMuted"
        label={t('close')}
        onPress={onClose}
      />
    </View>
  );
}
