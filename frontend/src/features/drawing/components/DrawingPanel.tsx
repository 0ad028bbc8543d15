import type { Position } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Row } from '../../../components';
import { useStyles, useTheme } from '../../../theme';
import type { GpsInput } from '../hooks/useGpsInput';
import type { SketchEditor } from '../hooks/useSketchEditor';
import { createStyles } from './DrawingPanel.styles';
import { SketchFigures } from './SketchFigures';
import { SketchTools } from './SketchTools';
import { VertexTools } from './VertexTools';

interface DrawingPanelProps {
  editor: SketchEditor;
  gps: GpsInput;
  crosshair: Position | null;
  /** True while there is a GPS position and the user has not aimed elsewhere. */
  prefersGps: boolean;
  isMeasuring: boolean;
  onHeightChange: (height: number) => void;
  onSaveAtGpsPosition: () => unknown;
  /** Saves the sketch, or ends the measurement. */
  onFinish: () => void;
}

export function DrawingPanel({
  editor,
  gps,
  crosshair,
  prefersGps,
  isMeasuring,
  onHeightChange,
  onSaveAtGpsPosition,
  onFinish,
}: DrawingPanelProps): ReactElement {
  const { t } = useTranslation(['drawing', 'common']);
  const { spacing } = useTheme();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isPoint = editor.sketch.kind === 'point';
  // In a series the crosshair rests on the previous point, which Save would repeat.
  const isGpsPrimary =
    isPoint && prefersGps && !gps.isLocating && editor.handles.length === 0;

  return (
    <View
      style={[
        styles.panel,
        { paddingBottom: Math.max(insets.bottom, spacing.lg) },
      ]}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      <SketchFigures sketch={editor.sketch} crosshair={crosshair} />
      {editor.selectedAddress && crosshair ? (
        <VertexTools
          editor={editor}
          address={editor.selectedAddress}
          crosshair={crosshair}
        />
      ) : (
        <SketchTools editor={editor} gps={gps} />
      )}
      <Row fitsContent>
        {!isPoint && (
          <Button
            variant="outline"
            icon="add"
            label={t('action.addPoint')}
            onPress={() => crosshair && editor.addVertexAt(crosshair)}
          />
        )}
        {isPoint && gps.isAvailable && (
          <Button
            variant={isGpsPrimary ? 'filled' : 'outline'}
            icon={gps.isLocating ? 'close' : 'navigate'}
            label={gps.isLocating ? t('common:cancel') : t('action.myPosition')}
            onPress={gps.isLocating ? gps.stopTask : onSaveAtGpsPosition}
          />
        )}
        <Button
          variant={isGpsPrimary ? 'outline' : 'filled'}
          icon="checkmark"
          label={t(isMeasuring ? 'common:done' : 'common:save')}
          onPress={onFinish}
        />
      </Row>
    </View>
  );
}
