import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from '../../../components';
import { useStyles } from '../../../theme';
import type { GpsInput } from '../hooks/useGpsInput';
import type { SketchEditor } from '../hooks/useSketchEditor';
import { redoEdit, undoEdit } from '../lib/sketchHistory';
import { createStyles } from './SketchTools.styles';

/** In font-scaled points. Below each width, one more label gives way to its icon. */
const MIN_WIDTH_FOR_SNAP_LABEL = 360;
const MIN_WIDTH_BESIDE_UNDO_LABEL = 340;
const CHARACTER_WIDTH = 9;

interface SketchToolsProps {
  editor: SketchEditor;
  gps: GpsInput;
}

export function SketchTools({ editor, gps }: SketchToolsProps): ReactElement {
  const { t } = useTranslation(['drawing', 'common']);
  const styles = useStyles(createStyles);
  const { sketch, snapping, editSketch } = editor;
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const undoLabel = t('common:undo');
  const hasUndoLabel =
    scaledWidth >=
    MIN_WIDTH_BESIDE_UNDO_LABEL + undoLabel.length * CHARACTER_WIDTH;
  // A walk appends vertices, which only makes sense on a path that is being extended.
  const canWalk = gps.isAvailable && sketch.activePathIndex !== null;

  return (
    <View style={styles.tools}>
      <View style={styles.group}>
        <Chip
          icon="arrow-undo-outline"
          label={undoLabel}
          isLabelHidden={!hasUndoLabel}
          isDisabled={sketch.undoSteps.length === 0}
          onPress={() => editSketch(undoEdit)}
        />
        <Chip
          icon="arrow-redo-outline"
          label={t('action.redo')}
          isLabelHidden
          isDisabled={sketch.redoSteps.length === 0}
          onPress={() => editSketch(redoEdit)}
        />
      </View>
      {sketch.kind !== 'point' && (
        <View style={styles.group}>
          <Chip
            role="switch"
            icon="mci:magnet"
            label={t('action.snap')}
            isLabelHidden={scaledWidth < MIN_WIDTH_FOR_SNAP_LABEL}
            isSelected={snapping.isEnabled}
            onPress={snapping.toggleEnabled}
          />
          {canWalk && (
            <Chip
              role="switch"
              icon="walk"
              label={t('action.walk')}
              isSelected={gps.isWalking}
              onPress={gps.isWalking ? gps.stopTask : gps.startWalk}
            />
          )}
        </View>
      )}
    </View>
  );
}
