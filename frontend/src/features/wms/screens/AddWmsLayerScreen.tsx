import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeniedState, Screen } from '../../../components';
import { usePermissions, useWmsCapabilities } from '../../../store';
import type {
  OfferedLayer,
  PastedAddress,
  WmsCapabilities,
} from '../../../wms';
import { AddressStep } from '../components/AddressStep';
import { BrowseStep } from '../components/BrowseStep';
import { NewLayerStep } from '../components/NewLayerStep';

/** Holds its own copy of the server's description, so that losing the connection keeps the form. */
interface LayerChoice {
  url: string;
  capabilities: WmsCapabilities;
  offeredLayer: OfferedLayer;
}

/** The steps share one route, so that no link can make the device request an address. */
export function AddWmsLayerScreen(): ReactElement {
  const { t } = useTranslation('wms');
  const { isAdministrator } = usePermissions();
  const [addressText, setAddressText] = useState('');
  const [address, setAddress] = useState<PastedAddress | null>(null);
  const [searchText, setSearchText] = useState('');
  const [choice, setChoice] = useState<LayerChoice | null>(null);
  const result = useWmsCapabilities(address);
  const capabilities = result.data;

  if (!isAdministrator) {
    return (
      <Screen title={t('add.title')}>
        <DeniedState />
      </Screen>
    );
  }
  if (choice) {
    return <NewLayerStep {...choice} onBack={() => setChoice(null)} />;
  }
  if (address && capabilities) {
    return (
      <BrowseStep
        capabilities={capabilities}
        searchText={searchText}
        onSearch={setSearchText}
        onSelect={(offeredLayer) =>
          setChoice({ url: address.url, capabilities, offeredLayer })
        }
        onBack={() => setAddress(null)}
      />
    );
  }
  return (
    <AddressStep
      text={addressText}
      onChangeText={setAddressText}
      capabilities={result}
      onConnect={(nextAddress) => {
        setAddress(nextAddress);
        setSearchText(nextAddress?.layerName ?? '');
      }}
    />
  );
}
