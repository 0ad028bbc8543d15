import type { ReactElement, ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Slider, SwitchRow, Text, TextField } from '../../../components';
import { useFormat } from '../../../locales';
import type { OfferedLayer, WmsSource } from '../../../wms';
import type { LayerFormValues } from '../lib/layerForm';
import { LayerLegend } from './LayerLegend';
import { LayerPreview } from './LayerPreview';
import { StyleField } from './StyleField';

interface LayerFieldsProps {
  control: Control<LayerFormValues>;
  source: WmsSource;
  /** Undefined while the server's description is loading or unavailable. */
  offeredLayer: OfferedLayer | undefined;
  /** Replaces the preview, to say why there is none. */
  notice?: ReactNode;
}

export function LayerFields({
  control,
  source,
  offeredLayer,
  notice,
}: LayerFieldsProps): ReactElement {
  const { t } = useTranslation('wms');
  const format = useFormat();
  const style = useWatch({ control, name: 'style' });
  const { field: opacity } = useController({ control, name: 'opacity' });
  const { field: visible } = useController({ control, name: 'visible' });
  const offeredStyles = offeredLayer?.styles ?? [];
  const legendUrl = offeredStyles.find(({ name }) => name === style)?.legendUrl;

  return (
    <>
      {notice ?? (
        <LayerPreview
          source={{ ...source, style }}
          offeredLayer={offeredLayer}
          opacityPercent={opacity.value}
        />
      )}
      <StyleField control={control} offeredStyles={offeredStyles} />
      {legendUrl ? <LayerLegend url={legendUrl} /> : null}
      <TextField control={control} name="title" label={t('form.name')} />
      <Card>
        <Slider
          label={t('form.opacity')}
          value={opacity.value}
          minimum={25}
          maximum={100}
          step={5}
          formatValue={format.percent}
          onChangeEnd={opacity.onChange}
        />
        <SwitchRow
          label={t('form.visible')}
          description={t('form.visibleHint')}
          value={visible.value}
          onChange={visible.onChange}
        />
      </Card>
      {offeredLayer?.description ? (
        <Card label={t('form.description')}>
          <Text>{offeredLayer.description}</Text>
        </Card>
      ) : null}
    </>
  );
}
