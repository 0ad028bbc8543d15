import type {
  Sketch,
  SketchEdit,
  SketchPath,
  SketchStep,
} from '../../../store/drawingSlice';
import { spliceItems, spliceVertices } from './sketchPath';

function applyToPaths(paths: SketchPath[], edit: SketchEdit): SketchPath[] {
  if (edit.target === 'paths') {
    return spliceItems(paths, edit.index, edit.removed.length, edit.inserted);
  }
  return paths.map((path, pathIndex) =>
    pathIndex === edit.pathIndex
      ? spliceVertices(path, edit.index, edit.removed.length, edit.inserted)
      : path,
  );
}

function invertEdit<Edit extends SketchEdit>(edit: Edit): Edit {
  return { ...edit, removed: edit.inserted, inserted: edit.removed };
}

/** Returns the changed sketch and the step that reverts the change. */
function applyStep(sketch: Sketch, step: SketchStep): [Sketch, SketchStep] {
  return [
    {
      ...sketch,
      paths: applyToPaths(sketch.paths, step.edit),
      activePathIndex: step.activePathIndex,
    },
    { edit: invertEdit(step.edit), activePathIndex: sketch.activePathIndex },
  ];
}

/** Every change of the paths goes through here, so that it can be undone. */
export function applyEdit(
  sketch: Sketch,
  edit: SketchEdit,
  activePathIndex = sketch.activePathIndex,
): Sketch {
  const [changed, undoStep] = applyStep(sketch, { edit, activePathIndex });
  return {
    ...changed,
    undoSteps: sketch.undoSteps.concat(undoStep),
    redoSteps: [],
  };
}

export function undoEdit(sketch: Sketch): Sketch {
  const step = sketch.undoSteps.at(-1);
  if (!step) return sketch;
  const [changed, redoStep] = applyStep(sketch, step);
  return {
    ...changed,
    undoSteps: sketch.undoSteps.slice(0, -1),
    redoSteps: sketch.redoSteps.concat(redoStep),
  };
}

export function redoEdit(sketch: Sketch): Sketch {
  const step = sketch.redoSteps.at(-1);
  if (!step) return sketch;
  const [changed, undoStep] = applyStep(sketch, step);
  return {
    ...changed,
    undoSteps: sketch.undoSteps.concat(undoStep),
    redoSteps: sketch.redoSteps.slice(0, -1),
  };
}
