import type { WmsLayer } from '@standbook/domain';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Notice,
  Screen,
  useDocumentEdit,
  useUnsavedChangesGuard,
  useZodForm,
} from '../../../components';
import { useFormat } from '../../../locales';
import {
  useAppDispatch,
  useWmsCapabilities,
  wmsVisibilityChanged,
} from '../../../store';
import { getHostName } from '../../../wms';
import { layerFormSchema, type LayerFormValues } from '../lib/layerForm';
import { LayerFields } from './LayerFields';
import { ProblemNotice } from './ProblemNotice';

export function EditLayerForm({ layer }: { layer: WmsLayer }): ReactElement {
  const { t } = useTranslation(['wms', 'common']);
  const format = useFormat();
  const router = useRouter();
  const dispatch = useAppDispatch();
  const { original, saveDocument } = useDocumentEdit(layer, describeField);
  const { control, handleSubmit, formState } = useZodForm(
    layerFormSchema,
    layerFormSchema.parse(original),
  );
  const { allowLeaving } = useUnsavedChangesGuard(formState.isDirty);
  const { data: capabilities, problem, retry } = useWmsCapabilities(layer);
  const offeredLayer = capabilities?.layers.find(
    ({ name }) => name === layer.layerName,
  );

  function describeField(
    { title, style, opacity }: WmsLayer,
    path: string,
  ): { label: string; text: string } | null {
    const fields = new Map([
      ['title', { label: t('form.name'), text: title }],
      ['style', { label: t('form.style'), text: style }],
      ['opacity', { label: t('form.opacity'), text: format.percent(opacity) }],
    ]);
    return fields.get(path) ?? null;
  }

  async function saveLayer(values: LayerFormValues): Promise<void> {
    if (!(await saveDocument({ ...original, ...values }))) return;
    if (values.visible !== original.visible) {
      dispatch(
        wmsVisibilityChanged({ layerId: layer.id, isVisible: values.visible }),
      );
    }
    allowLeaving();
    router.dismissTo('/settings/wms');
  }

  function renderNotice(): ReactElement | undefined {
    if (problem) return <ProblemNotice problem={problem} onRetry={retry} />;
    if (!capabilities || offeredLayer) return undefined;
    return <Notice tone="warning" message={t('form.noLongerOffered')} />;
  }

  return (
    <Screen
      title={layer.title}
      subtitle={capabilities?.title ?? getHostName(layer.url)}
      footer={
        <Button
          icon="checkmark"
          label={t('common:save')}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(saveLayer)}
        />
      }
    >
      <LayerFields
        control={control}
        source={layer}
        offeredLayer={offeredLayer}
        notice={renderNotice()}
      />
    </Screen>
  );
}
