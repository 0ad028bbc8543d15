import { useNavigation, useRouter } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../theme';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { createStyles } from './Screen.styles';

const LEADING_BUTTONS = {
  back: { icon: 'chevron-back', labelKey: 'back' },
  close: { icon: 'close', labelKey: 'close' },
  menu: { icon: 'menu', labelKey: 'openMenu' },
} as const;

export interface ScreenHeaderProps {
  title: string;
  /** A string, or an element such as the sync banner. */
  subtitle?: ReactNode;
  leading?: keyof typeof LEADING_BUTTONS;
  /** Replaces the default of going back or opening the side menu. */
  onLeadingPress?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  leading = 'back',
  onLeadingPress,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const router = useRouter();
  const { icon, labelKey } = LEADING_BUTTONS[leading];

  function handleLeadingPress(): void {
    if (leading === 'menu') navigation.dispatch(DrawerActions.openDrawer());
    else if (router.canGoBack()) router.back();
    // A screen opened from a link has no history.
    else router.replace('/');
  }

  return (
    <View style={[styles.column, styles.header]}>
      <IconButton
        icon={icon}
        label={t(labelKey)}
        onPress={onLeadingPress ?? handleLeadingPress}
      />
      <View style={styles.titles}>
        <Text variant="heading" role="heading" numberOfLines={2}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}
