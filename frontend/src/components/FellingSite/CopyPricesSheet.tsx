import {
  createPriceListDrafts,
  listMissingPrices,
  type GeoObject,
  type PriceListItem,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PricedSite } from '../../database';
import { useServices } from '../../platform';
import { useCommit } from '../../store';
import { useTheme } from '../../theme';
import { useNameList } from '../hooks/useNameList';
import { ListRow } from '../ListRow';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { showToast } from '../Toast';

interface CopyPricesSheetProps {
  site: GeoObject;
  prices: PriceListItem[];
  otherSites: PricedSite[];
  onClose: () => void;
}

export function CopyPricesSheet({
  site,
  prices,
  otherSites,
  onClose,
}: CopyPricesSheetProps): ReactElement {
  const { t } = useTranslation('fellingSites');
  const theme = useTheme();
  const { crypto } = useServices();
  const commit = useCommit();
  const listNames = useNameList();

  async function copyPrices(source: PricedSite): Promise<void> {
    onClose();
    const drafts = createPriceListDrafts(
      site,
      listMissingPrices(source.prices, prices).map((price) => ({
        ...price,
        estimatedVolumeM3: null,
      })),
      () => crypto.createUuid(),
    );
    if (drafts.length === 0) {
      showToast({ message: t('prices.nothingToCopy') });
      return;
    }
    await commit(drafts, {
      successMessage: t('prices.copied', { count: drafts.length }),
      canUndo: true,
    });
  }

  return (
    <Sheet isOpen onClose={onClose} title={t('prices.copyTitle')}>
      <Text color="textMuted">{t('prices.copyHint')}</Text>
      <View>
        {otherSites.map((source) => (
          <ListRow
            key={source.id}
            icon="mci:axe"
            iconTint={theme.objectIconColors.fellingSite}
            title={source.name}
            subtitle={listNames(
              source.prices.map(({ assortment }) => assortment).sort(),
            )}
            onPress={() => copyPrices(source)}
          />
        ))}
      </View>
    </Sheet>
  );
}
