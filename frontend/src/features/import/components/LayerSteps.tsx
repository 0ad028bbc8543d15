import type { ImportMapping } from '@standbook/domain';
import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { ImportLayer } from '../../../api';
import { useConfirmDiscard, useUnsavedChangesGuard } from '../../../components';
import { MappingStep } from './MappingStep';
import { PreviewStep } from './PreviewStep';
import { ReviewStep } from './ReviewStep';
import type { StepProps } from './StepScreen';

interface LayerStepsProps extends StepProps {
  importId: string;
  layers: ImportLayer[];
}

/** The steps after the files are read: preview, mapping and review. */
export function LayerSteps({
  importId,
  layers,
  fileName,
  onBack,
}: LayerStepsProps): ReactElement | null {
  const router = useRouter();
  const confirmDiscard = useConfirmDiscard();
  const [step, setStep] = useState<'preview' | 'mapping' | 'review'>('preview');
  const [layerIndex, setLayerIndex] = useState(0);
  const [editedMappings, setEditedMappings] = useState<
    Record<number, ImportMapping>
  >({});
  const hasEdits = Object.keys(editedMappings).length > 0;
  const { allowLeaving } = useUnsavedChangesGuard(hasEdits);
  const layer = layers[layerIndex];
  if (!layer) return null;
  const mapping = editedMappings[layerIndex] ?? layer.mapping;

  async function leavePreview(): Promise<void> {
    if (!hasEdits || (await confirmDiscard())) onBack();
  }

  switch (step) {
    case 'preview':
      return (
        <PreviewStep
          fileName={fileName}
          layers={layers}
          layer={layer}
          onLayerChange={setLayerIndex}
          onBack={() => void leavePreview()}
          onContinue={() => setStep('mapping')}
        />
      );
    case 'mapping':
      return (
        <MappingStep
          fileName={fileName}
          layer={layer}
          mapping={mapping}
          onChange={(next) =>
            setEditedMappings({ ...editedMappings, [layerIndex]: next })
          }
          onBack={() => setStep('preview')}
          onContinue={() => setStep('review')}
        />
      );
    case 'review':
      return (
        <ReviewStep
          fileName={fileName}
          importId={importId}
          choice={{ layerIndex, mapping }}
          onBack={() => setStep('mapping')}
          onClose={() => {
            allowLeaving();
            if (router.canGoBack()) router.back();
            else router.replace('/');
          }}
          onStarted={() => {
            allowLeaving();
            router.replace(`/imports/${importId}`);
          }}
        />
      );
  }
}
