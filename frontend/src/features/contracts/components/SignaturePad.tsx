import { SIGNATURE_VIEW_BOX } from '@standbook/domain';
import { useState, type ReactElement, type Ref } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { Field, Text, Touchable } from '../../../components';
import { useStyles } from '../../../theme';
import type { SignatureForm } from '../hooks/useSignatureForm';
import {
  extendStroke,
  startStroke,
  toSignaturePath,
  type StrokePoint,
} from '../lib/signaturePath';
import { SignatureDrawing } from './SignatureDrawing';
import { createStyles } from './SignaturePad.styles';

interface SignaturePadProps {
  form: SignatureForm;
  /** Receives the view that holds the ink alone, for capturing it as an image. */
  inkRef?: Ref<View>;
}

export function SignaturePad({
  form,
  inkRef,
}: SignaturePadProps): ReactElement {
  const { t } = useTranslation(['contracts', 'common']);
  const styles = useStyles(createStyles);
  const { field, fieldState } = useController({
    control: form.control,
    name: 'strokes',
  });
  const [padWidth, setPadWidth] = useState<number>(SIGNATURE_VIEW_BOX.width);

  function toViewBox({ x, y }: { x: number; y: number }): StrokePoint {
    const { width, height } = SIGNATURE_VIEW_BOX;
    const scale = width / padWidth;
    return [
      Math.round(clamp(x * scale, 0, width)),
      Math.round(clamp(y * scale, 0, height)),
    ];
  }

  // Touch events outpace renders, so the strokes are read from the form and not from `field`.
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(!form.formState.isSubmitting)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((event) =>
      field.onChange(startStroke(form.getValues('strokes'), toViewBox(event))),
    )
    .onUpdate((event) =>
      field.onChange(extendStroke(form.getValues('strokes'), toViewBox(event))),
    )
    .onFinalize(() => Keyboard.dismiss());

  const clearButton = (
    <Touchable
      hitSlop={16}
      onPress={() => field.onChange([])}
      style={styles.clearButton}
    >
      <Text variant="bodyStrong" color="primary">
        {t('sign.clear')}
      </Text>
    </Touchable>
  );

  return (
    <Field
      label={t('sign.signature')}
      labelAccessory={clearButton}
      error={fieldState.error?.message}
    >
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="img"
          aria-label={t('sign.padLabel')}
          testID="signature-pad"
          style={[styles.frame, fieldState.invalid && styles.invalidFrame]}
          onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
        >
          <View ref={inkRef} collapsable={false} style={styles.paper}>
            <SignatureDrawing path={toSignaturePath(field.value)} />
          </View>
          <View style={styles.baseline}>
            <Text variant="caption" color="ink" align="center">
              {t('sign.padHint')}
            </Text>
          </View>
        </View>
      </GestureDetector>
    </Field>
  );
}
