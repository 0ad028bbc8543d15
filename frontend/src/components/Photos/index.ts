export { PhotosCard } from './PhotosCard';
export { useAttachment } from './useAttachment';
export { useObjectPhotos } from './useObjectPhotos';
