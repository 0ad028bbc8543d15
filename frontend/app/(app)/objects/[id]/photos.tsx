export { PhotoViewerScreen as default } from '../../../../src/features/objects/screens/PhotoViewerScreen';
