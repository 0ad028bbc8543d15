import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, LayersButton, MapButton } from '../../../components';
import { useStyles } from '../../../theme';
import type { Drawing } from '../hooks/useDrawing';
import { useSketchActions } from '../hooks/useSketchActions';
import { getDrawingHint, getDrawingTitle } from '../lib/drawingTexts';
import { finishPath, getExtraPathRole } from '../lib/sketchEdits';
import { createSketch } from '../lib/sketchGeometry';
import { createStyles } from './DrawingControls.styles';
import { DrawingTopBar } from './DrawingTopBar';
import { ShapeChooser } from './ShapeChooser';
import { SketchNotice } from './SketchNotice';

interface DrawingControlsProps {
  drawing: Drawing;
  onClose: () => void;
}

/** Everything that floats over the map, above the panel. */
export function DrawingControls({
  drawing,
  onClose,
}: DrawingControlsProps): ReactElement {
  const { t } = useTranslation('drawing');
  const styles = useStyles(createStyles);
  const {
    controls: { draft },
    editor,
    gps,
    saveCheck,
  } = drawing;
  const actions = useSketchActions(editor, gps);
  const extraPathRole = getExtraPathRole(draft.sketch);
  const inputState = {
    isWaitingForGps: gps.isLocating || (gps.isWalking && !gps.hasSignal),
    isWalking: gps.isWalking,
    hasSelection: editor.selectedAddress !== null,
    hasHandles: editor.handles.length > 0,
  };

  return (
    <View style={styles.controls}>
      <DrawingTopBar
        title={getDrawingTitle(draft, t)}
        hint={getDrawingHint(draft, inputState, t)}
        actions={actions}
        onClose={onClose}
      />
      <View style={styles.belowBar}>
        <View style={styles.notice}>
          <SketchNotice sketch={draft.sketch} problem={saveCheck.problem} />
        </View>
        <View style={styles.buttons}>
          <LayersButton />
          {gps.isAvailable && (
            <MapButton
              icon="locate-outline"
              label={t('action.locate')}
              onPress={drawing.centerOnGpsPosition}
            />
          )}
        </View>
      </View>
      <View style={styles.abovePanel}>
        <ShapeChooser
          draft={draft}
          onSelect={(kind) => editor.editSketch(() => createSketch(kind))}
        />
        {extraPathRole && (
          <Chip
            icon="checkmark"
            label={t(
              extraPathRole === 'hole'
                ? 'action.finishHole'
                : 'action.finishPart',
            )}
            onPress={() => editor.editSketch(finishPath)}
          />
        )}
      </View>
    </View>
  );
}
