import type { Geometry } from '@standbook/domain';
import { useMemo, useState } from 'react';

import { useServices } from '../../../platform';
import type { Sketch } from '../../../store';
import { buildGeometry } from '../lib/sketchGeometry';
import { findSketchProblem, type SketchProblem } from '../lib/sketchProblem';

export interface SaveCheck {
  /** Set after a refused save, and rechecked on each edit until it is resolved. */
  problem: SketchProblem | null;
  /** The valid geometry that the save sheet is open for. */
  checkedGeometry: Geometry | null;
  checkSketch: (sketch: Sketch) => SketchProblem | null;
  cancelSave: () => void;
}

/** An outline often crosses itself midway through drawing, so checks start with Save. */
export function useSaveCheck(sketch: Sketch): SaveCheck {
  const { haptics } = useServices();
  const [isRefused, setIsRefused] = useState(false);
  const [checkedGeometry, setCheckedGeometry] = useState<Geometry | null>(null);
  const problem = useMemo(
    () => (isRefused ? findSketchProblem(sketch) : null),
    [isRefused, sketch],
  );
  if (isRefused && !problem) setIsRefused(false);

  function checkSketch(sketchToSave: Sketch): SketchProblem | null {
    const foundProblem = findSketchProblem(sketchToSave);
    setIsRefused(foundProblem !== null);
    if (foundProblem) haptics.playFeedback('error');
    else setCheckedGeometry(buildGeometry(sketchToSave));
    return foundProblem;
  }

  return {
    problem,
    checkedGeometry,
    checkSketch,
    cancelSave: () => setCheckedGeometry(null),
  };
}
