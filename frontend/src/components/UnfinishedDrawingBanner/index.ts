export { UnfinishedDrawingBanner } from './UnfinishedDrawingBanner';
