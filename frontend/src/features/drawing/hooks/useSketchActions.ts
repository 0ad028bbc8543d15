import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../../../components';
import {
  addVertex,
  canRemovePath,
  clearSketch,
  hasMinimumVertices,
  removePath,
  startPath,
} from '../lib/sketchEdits';
import type { GpsInput } from './useGpsInput';
import type { SketchEditor } from './useSketchEditor';

/** The less frequent tools that apply to the sketch in its current state. */
export function useSketchActions(
  editor: SketchEditor,
  gps: GpsInput,
): SheetAction[] {
  const { t } = useTranslation('drawing');
  const { sketch, selectedAddress, editSketch } = editor;
  if (sketch.kind === 'point') return [];

  const actions: SheetAction[] = [];
  if (gps.isAvailable) {
    actions.push({
      label: t('action.addAtMyPosition'),
      icon: 'navigate-outline',
      onPress: () =>
        gps.requestPosition((position) =>
          editSketch((current) => addVertex(current, position)),
        ),
    });
  }
  const isComplete = sketch.paths.every((path) =>
    hasMinimumVertices(sketch, path.vertices.length),
  );
  if (sketch.kind === 'area' && isComplete) {
    actions.push(
      {
        label: t('action.addHole'),
        icon: 'mci:checkbox-intermediate',
        onPress: () => editSketch((current) => startPath(current, 'hole')),
      },
      {
        label: t('action.addPart'),
        icon: 'mci:shape-polygon-plus',
        onPress: () => editSketch((current) => startPath(current, 'part')),
      },
    );
  }
  if (selectedAddress && canRemovePath(sketch, selectedAddress.pathIndex)) {
    const { pathIndex } = selectedAddress;
    actions.push({
      label: t(
        sketch.paths[pathIndex]?.isHole
          ? 'action.removeHole'
          : 'action.removePart',
      ),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: () => editSketch((current) => removePath(current, pathIndex)),
    });
  }
  if (sketch.paths.some((path) => path.vertices.length > 0)) {
    actions.push({
      label: t('action.startOver'),
      icon: 'refresh',
      isDestructive: true,
      onPress: () => editSketch(clearSketch),
    });
  }
  return actions;
}
