import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Divider,
  EmptyState,
  ListRow,
  Notice,
  Screen,
  SearchField,
  useAndroidBack,
} from '../../../components';
import { toCountOptions, useFormat } from '../../../locales';
import { useStyles } from '../../../theme';
import type { OfferedLayer, WmsCapabilities } from '../../../wms';
import { searchLayers } from '../lib/layerForm';
import { createStyles } from './WmsComponents.styles';

interface BrowseStepProps {
  capabilities: WmsCapabilities;
  searchText: string;
  onSearch: (searchText: string) => void;
  onSelect: (layer: OfferedLayer) => void;
  onBack: () => void;
}

export function BrowseStep({
  capabilities,
  searchText,
  onSearch,
  onSelect,
  onBack,
}: BrowseStepProps): ReactElement {
  const { t } = useTranslation(['wms', 'common']);
  const format = useFormat();
  const styles = useStyles(createStyles);
  const layers = searchLayers(capabilities.layers, searchText);
  useAndroidBack(onBack);

  function renderLayer({ item }: { item: OfferedLayer }): ReactElement {
    if (!item.supportsWebMercator) {
      return (
        <ListRow
          icon="ban-outline"
          title={item.title}
          titleColor="textMuted"
          subtitle={t('browse.noWebMercator')}
          style={styles.row}
        />
      );
    }
    const details = [
      item.groupTitle !== capabilities.title && item.groupTitle,
      item.styles.length > 1 &&
        t('browse.styleCount', toCountOptions(format, item.styles.length)),
    ];
    return (
      <ListRow
        icon="map-outline"
        title={item.title}
        subtitle={details.filter(Boolean).join(' · ')}
        hasChevron
        onPress={() => onSelect(item)}
        style={styles.row}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      title={t('browse.title')}
      subtitle={capabilities.title}
      onLeadingPress={onBack}
    >
      <SearchField
        value={searchText}
        onChangeText={onSearch}
        placeholder={t(
          'browse.search',
          toCountOptions(format, capabilities.layers.length),
        )}
      />
      {capabilities.layers.every((layer) => !layer.supportsWebMercator) && (
        <Notice tone="warning" message={t('browse.noUsableLayers')} />
      )}
      {layers.length === 0 ? (
        <EmptyState icon="search-outline" title={t('common:field.noMatches')} />
      ) : (
        <View style={styles.list}>
          <FlashList
            data={layers}
            renderItem={renderLayer}
            ItemSeparatorComponent={Divider}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            maintainVisibleContentPosition={{ disabled: true }}
          />
        </View>
      )}
    </Screen>
  );
}
