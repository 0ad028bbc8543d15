import { Drawer } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { applyOpacity, useTheme } from '../../../theme';
import { SideMenu } from '../components/SideMenu/SideMenu';

const MAX_MENU_WIDTH = 328;
const MIN_UNCOVERED_WIDTH = 32;

export function MenuLayout(): ReactElement {
  const { t } = useTranslation('menu');
  const { colors, opacity } = useTheme();
  const { width } = useWindowDimensions();

  return (
    <Drawer
      drawerContent={(props) => <SideMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: {
          width: Math.min(MAX_MENU_WIDTH, width - MIN_UNCOVERED_WIDTH),
          backgroundColor: colors.transparent,
        },
        overlayColor: applyOpacity(colors.scrim, opacity.scrim),
        overlayAccessibilityLabel: t('close'),
        sceneStyle: { backgroundColor: colors.page },
        // An edge swipe would compete with panning the map; swiping still closes the menu.
        swipeEdgeWidth: 0,
      }}
    />
  );
}
