import type { ReactElement } from 'react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Field,
  Input,
  ListRow,
  Screen,
  Text,
} from '../../../components';
import { useWmsLayers, type WmsResult } from '../../../store';
import {
  getHostName,
  parseWmsAddress,
  type PastedAddress,
  type WmsCapabilities,
} from '../../../wms';
import { ProblemNotice } from './ProblemNotice';

interface AddressStepProps {
  text: string;
  onChangeText: (text: string) => void;
  capabilities: WmsResult<WmsCapabilities>;
  /** Null stops waiting for the server. */
  onConnect: (address: PastedAddress | null) => void;
}

export function AddressStep({
  text,
  onChangeText,
  capabilities: { problem, isLoading, retry },
  onConnect,
}: AddressStepProps): ReactElement {
  const { t } = useTranslation(['wms', 'common']);
  const { data: layers = [] } = useWmsLayers();
  const [isInvalid, setIsInvalid] = useState(false);
  const knownServices = new Map(layers.map((layer) => [layer.url, layer]));

  function changeText(nextText: string): void {
    setIsInvalid(false);
    onConnect(null);
    onChangeText(nextText);
  }

  function submitAddress(): void {
    const address = parseWmsAddress(text);
    setIsInvalid(address === null);
    if (problem) retry();
    onConnect(address);
  }

  return (
    <Screen
      title={t('add.title')}
      footer={
        <>
          <Button
            label={t('add.connect')}
            isLoading={isLoading}
            onPress={submitAddress}
          />
          {isLoading && (
            <Button
              variant="text"
              label={t('common:cancel')}
              onPress={() => onConnect(null)}
            />
          )}
        </>
      }
    >
      <Text color="textMuted">{t('add.introduction')}</Text>
      <Field
        label={t('add.address')}
        hint={t('add.addressHint')}
        error={isInvalid ? t('add.invalidAddress') : undefined}
      >
        <Input
          accessibilityLabel={t('add.address')}
          placeholder="https://"
          value={text}
          isInvalid={isInvalid}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onChangeText={changeText}
          onSubmitEditing={submitAddress}
        />
      </Field>
      {problem && <ProblemNotice problem={problem} />}
      {knownServices.size > 0 && (
        <Card variant="list" label={t('add.knownServices')}>
          {[...knownServices.values()].map(({ url, version, attribution }) => (
            <ListRow
              key={url}
              icon="server-outline"
              title={attribution || getHostName(url)}
              subtitle={url.split('?')[0]}
              hasChevron
              onPress={() => {
                changeText(url);
                onConnect({ url, version, layerName: '' });
              }}
            />
          ))}
        </Card>
      )}
    </Screen>
  );
}
