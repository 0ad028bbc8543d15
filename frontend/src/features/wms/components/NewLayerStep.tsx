import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Screen,
  useAndroidBack,
  useConfirmDiscard,
  useUnsavedChangesGuard,
  useZodForm,
} from '../../../components';
import { useServices } from '../../../platform';
import { useCommit, useWmsLayers } from '../../../store';
import {
  getNextStackIndex,
  type OfferedLayer,
  type WmsCapabilities,
} from '../../../wms';
import {
  describeNewLayer,
  layerFormSchema,
  type LayerFormValues,
} from '../lib/layerForm';
import { LayerFields } from './LayerFields';

interface NewLayerStepProps {
  url: string;
  capabilities: WmsCapabilities;
  offeredLayer: OfferedLayer;
  onBack: () => void;
}

export function NewLayerStep({
  url,
  capabilities,
  offeredLayer,
  onBack,
}: NewLayerStepProps): ReactElement {
  const { t } = useTranslation('wms');
  const router = useRouter();
  const { crypto } = useServices();
  const commit = useCommit();
  const confirmDiscard = useConfirmDiscard();
  const { data: layers = [] } = useWmsLayers();
  const content = describeNewLayer(url, capabilities, offeredLayer);
  const { control, handleSubmit, formState } = useZodForm(
    layerFormSchema,
    layerFormSchema.parse(content),
  );
  const { isDirty, isSubmitting } = formState;
  const { allowLeaving } = useUnsavedChangesGuard(isDirty);

  function goBack(): void {
    if (!isDirty) return onBack();
    void confirmDiscard().then((isConfirmed) => isConfirmed && onBack());
  }
  useAndroidBack(goBack);

  async function addLayer(values: LayerFormValues): Promise<void> {
    const result = await commit(
      [
        {
          ...content,
          ...values,
          entity: 'wmsLayer',
          id: crypto.createUuid(),
          stackIndex: getNextStackIndex(layers),
        },
      ],
      { successMessage: t('add.added', { title: values.title }) },
    );
    if (!result.ok) return;
    allowLeaving();
    router.dismissTo('/settings/wms');
  }

  return (
    <Screen
      title={offeredLayer.title}
      subtitle={capabilities.title}
      onLeadingPress={goBack}
      footer={
        <Button
          icon="add"
          label={t('add.submit')}
          isLoading={isSubmitting}
          onPress={handleSubmit(addLayer)}
        />
      }
    >
      <LayerFields
        control={control}
        source={content}
        offeredLayer={offeredLayer}
      />
    </Screen>
  );
}
