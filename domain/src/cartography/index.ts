export * from './camera';
export * from './mercator';
export * from './projection';
export * from './scale-bar';
