import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapButton } from '../MapButton';
import { Sheet } from '../Sheet';
import { WmsLayerSwitches } from '../Wms';
import { LayerControls } from './LayerControls';

export function LayersButton(): ReactElement {
  const { t } = useTranslation('map');
  const router = useRouter();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <MapButton
        icon="layers-outline"
        label={t('layers.title')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('layers.title')}
        isDimmed={false}
      >
        <LayerControls />
        <WmsLayerSwitches
          onOpenSettings={() => {
            setIsOpen(false);
            router.push('/settings/wms');
          }}
        />
      </Sheet>
    </>
  );
}
