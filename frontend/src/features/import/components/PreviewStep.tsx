import {
  getBoundsCenter,
  listGeometryKinds,
  type SourceLayer,
} from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, KeyValueRow, Text } from '../../../components';
import { toCountOptions, useFormat } from '../../../locales';
import { formatPosition } from '../../../pdf';
import { ChoiceField } from './ChoiceField';
import { PreviewMap } from './PreviewMap';
import { StepScreen, type StepProps } from './StepScreen';

interface PreviewStepProps extends StepProps {
  layers: SourceLayer[];
  layer: SourceLayer;
  onLayerChange: (layerIndex: number) => void;
  onContinue: () => void;
}

export function PreviewStep({
  layers,
  layer,
  onLayerChange,
  onContinue,
  ...stepProps
}: PreviewStepProps): ReactElement {
  const { t, i18n } = useTranslation('imports');
  const format = useFormat();
  const layerIndex = layers.indexOf(layer);
  const { point, line, area } = layer.geometryCounts;
  const geometryCount = point + line + area;
  const emptyCount = layer.featureCount - geometryCount;

  return (
    <StepScreen
      {...stepProps}
      step="preview"
      title={t('preview.title')}
      footer={<Button label={t('continue')} onPress={onContinue} />}
    >
      {layers.length > 1 && (
        <ChoiceField
          label={t('preview.layer')}
          options={layers.map(({ name, featureCount }, index) => ({
            value: String(index),
            label: name,
            description: t(
              'featureCount',
              toCountOptions(format, featureCount),
            ),
          }))}
          value={String(layerIndex)}
          onChange={(index) => onLayerChange(Number(index))}
        />
      )}
      <PreviewMap key={layerIndex} layer={layer} />
      {layer.previewGeometries.length < geometryCount && (
        <Text variant="caption" color="textMuted" align="center">
          {t('preview.sample')}
        </Text>
      )}
      <Card label={t('preview.content')}>
        {listGeometryKinds(layer, false).map((kind) => (
          <KeyValueRow
            key={kind}
            label={t(`geometry.${kind}`)}
            value={format.number(layer.geometryCounts[kind])}
          />
        ))}
        {emptyCount > 0 && (
          <KeyValueRow
            label={t('preview.empty')}
            value={format.number(emptyCount)}
          />
        )}
        <KeyValueRow
          label={t('mapping.columns')}
          value={format.number(layer.columns.length)}
        />
        <KeyValueRow
          label={t('preview.center')}
          value={formatPosition(
            { i18n, format },
            getBoundsCenter(layer.bounds),
          )}
        />
      </Card>
    </StepScreen>
  );
}
