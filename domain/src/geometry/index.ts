export {
  doBoundsIntersect,
  getBounds,
  getBoundsCenter,
  mergeBounds,
} from './bounds';
export * from './containment';
export * from './geometry-parts';
export * from './geometry-schema';
export * from './hit-test';
export * from './measure';
export * from './overlay';
export { interpolatePosition } from './planar';
export * from './proximity';
export * from './simplify';
export * from './validate';
