export * from './active-area';
export * from './containment';
export * from './name-keys';
export * from './new-photo';
export * from './object-types';
export * from './stand-overlap';
