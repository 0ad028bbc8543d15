import { useNavigation } from 'expo-router';
import { DrawerActions } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, SyncBanner, Text } from '../../../components';
import { useStyles } from '../../../theme';
import { createStyles } from './MapTopBar.styles';

interface MapTopBarProps {
  regionName: string;
  onSearch: () => void;
}

export function MapTopBar({
  regionName,
  onSearch,
}: MapTopBarProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const styles = useStyles(createStyles);
  const navigation = useNavigation();

  return (
    <View style={styles.bar}>
      <IconButton
        variant="plain"
        icon="menu"
        label={t('common:openMenu')}
        onPress={() => navigation.dispatch(DrawerActions.openDrawer())}
      />
      <View style={styles.titles}>
        <Text variant="subheading" role="heading" numberOfLines={1}>
          {regionName}
        </Text>
        <SyncBanner />
      </View>
      <IconButton
        variant="plain"
        icon="search"
        label={t('search.open')}
        onPress={onSearch}
      />
    </View>
  );
}
