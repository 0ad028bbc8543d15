import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Chip } from '../../../components';
import { useStyles } from '../../../theme';
import type { GpsInput } from '../hooks/useGpsInput';
import type { SketchEditor } from '../hooks/useSketchEditor';
import { redoEdit, undoEdit } from '../lib/sketchHistory';
import { createStyles } from './SketchTools.styles';

/** The width that the row needs apart from the Undo label, and that label's width per character. */
const TOOLS_WIDTH = 340;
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
  const isNarrow =
    width / fontScale < TOOLS_WIDTH + t('common:undo').length * CHARACTER_WIDTH;
  // A walk appends vertices, which only makes sense on a path that is being extended.
  const canWalk = gps.isAvailable && sketch.activePathIndex !== null;

  return (
    <View style={styles.tools}>
      <View style={styles.group}>
        <Chip
          icon="arrow-undo-outline"
          label={t('common:undo')}
          isLabelHidden={isNarrow}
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
