import type { Position } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components';
import { useStyles } from '../../../theme';
import type { SketchEditor } from '../hooks/useSketchEditor';
import { finishPath, getExtraPathRole, removeVertex } from '../lib/sketchEdits';
import { createStyles } from './VertexBar.styles';

interface VertexBarProps {
  editor: SketchEditor;
  crosshair: Position;
}

/** The actions on the selected vertex, or on the hole or part being drawn. */
export function VertexBar({
  editor,
  crosshair,
}: VertexBarProps): ReactElement | null {
  const { t } = useTranslation(['drawing', 'common']);
  const styles = useStyles(createStyles);
  const { sketch, selectedAddress, editSketch } = editor;

  if (selectedAddress) {
    return (
      <View style={styles.bar}>
        <Chip
          icon="move"
          label={t('action.moveHere')}
          onPress={() => editor.moveVertexTo(selectedAddress, crosshair)}
        />
        <Chip
          icon="trash-outline"
          label={t('common:remove')}
          onPress={() =>
            editSketch((current) => removeVertex(current, selectedAddress))
          }
        />
        <Chip
          icon="close"
          label={t('action.deselect')}
          isLabelHidden
          onPress={editor.clearSelection}
        />
      </View>
    );
  }

  const role = getExtraPathRole(sketch);
  if (!role) return null;
  return (
    <View style={styles.bar}>
      <Chip
        icon="checkmark"
        label={t(role === 'hole' ? 'action.finishHole' : 'action.finishPart')}
        onPress={() => editSketch(finishPath)}
      />
    </View>
  );
}
