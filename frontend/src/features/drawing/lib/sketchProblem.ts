import {
  findSelfIntersection,
  validateGeometry,
  type GeometryErrorCode,
  type Position,
} from '@standbook/domain';

import type { Sketch } from '../../../store/drawingSlice';
import { buildGeometry } from './sketchGeometry';

export interface SketchProblem {
  code: GeometryErrorCode;
  crossing: Position | null;
}

export function findSketchProblem(sketch: Sketch): SketchProblem | null {
  const geometry = buildGeometry(sketch);
  if (!geometry) return { code: 'GEOMETRY_TOO_FEW_VERTICES', crossing: null };
  const code = validateGeometry(geometry);
  if (!code) return null;
  const isCrossing = code === 'GEOMETRY_SELF_INTERSECTS';
  return { code, crossing: isCrossing ? findSelfIntersection(geometry) : null };
}
