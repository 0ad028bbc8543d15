export * from './ImageCompositorProvider';
