import type { Position } from '@standbook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../../components';
import { useStyles } from '../../../theme';
import type { SketchEditor } from '../hooks/useSketchEditor';
import { removeVertex } from '../lib/sketchEdits';
import type { VertexAddress } from '../lib/sketchSearch';
import { createStyles } from './SketchTools.styles';

interface VertexToolsProps {
  editor: SketchEditor;
  address: VertexAddress;
  crosshair: Position;
}

/** Replaces `SketchTools` while a vertex is selected. */
export function VertexTools({
  editor,
  address,
  crosshair,
}: VertexToolsProps): ReactElement {
  const { t } = useTranslation(['drawing', 'common']);
  const styles = useStyles(createStyles);

  return (
    <View style={styles.tools}>
      <View style={styles.group}>
        <Chip
          icon="move"
          label={t('action.moveHere')}
          onPress={() => editor.moveVertexTo(address, crosshair)}
        />
        <Chip
          icon="trash-outline"
          label={t('common:remove')}
          onPress={() =>
            editor.editSketch((sketch) => removeVertex(sketch, address))
          }
        />
      </View>
      <Chip
        icon="close"
        label={t('action.deselect')}
        isLabelHidden
        onPress={editor.clearSelection}
      />
    </View>
  );
}
