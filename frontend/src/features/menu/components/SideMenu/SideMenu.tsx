import { useRouter } from 'expo-router';
import type { DrawerContentComponentProps } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSignOut } from '../../../../components';
import { useStyles, useTheme } from '../../../../theme';
import { useIsMenuVisible } from '../../hooks/useIsMenuVisible';
import { MENU_LINKS } from '../../lib/menuLinks';
import { InviteRow } from '../MenuRow/InviteRow';
import { MenuRow } from '../MenuRow/MenuRow';
import { ProfileCard } from '../ProfileCard/ProfileCard';
import { WorkspaceCard } from '../WorkspaceCard/WorkspaceCard';
import { createStyles } from './SideMenu.styles';

export function SideMenu({
  state,
  navigation,
}: DrawerContentComponentProps): ReactElement | null {
  const { t } = useTranslation('menu');
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const router = useRouter();
  const requestSignOut = useSignOut();
  const isVisible = useIsMenuVisible();

  // The closed drawer stays mounted off screen, where screen readers would still reach it.
  if (!isVisible) return null;

  const activeRouteName = state.routes[state.index]?.name;
  const margins = {
    marginTop: insets.top + spacing.xs,
    marginBottom: Math.max(insets.bottom, spacing.md),
    marginLeft: insets.left + spacing.md,
  };

  function openRoute(routeName: string): void {
    navigation.navigate(routeName);
    navigation.closeDrawer();
  }

  function pushScreen(path: string): void {
    navigation.closeDrawer();
    router.push(path);
  }

  return (
    <View
      role="navigation"
      aria-label={t('title')}
      style={[styles.panel, margins]}
      testID="side-menu"
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <WorkspaceCard onSwitched={() => navigation.closeDrawer()} />
        <View style={styles.links}>
          {MENU_LINKS.map(({ routeName, icon, labelKey, Accessory }) => (
            <MenuRow
              key={routeName}
              icon={icon}
              label={t(labelKey)}
              isActive={routeName === activeRouteName}
              accessory={Accessory && <Accessory />}
              onPress={() => openRoute(routeName)}
            />
          ))}
          <InviteRow
            onPress={() => pushScreen('/settings/members?sheet=invite')}
          />
          <MenuRow
            icon="log-out-outline"
            label={t('signOut.action')}
            onPress={requestSignOut}
          />
        </View>
        <ProfileCard onPress={() => pushScreen('/settings/account')} />
      </ScrollView>
    </View>
  );
}
