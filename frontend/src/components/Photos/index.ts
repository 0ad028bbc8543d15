export { AddPhotoButtons } from './AddPhotoButtons';
export { PhotosCard } from './PhotosCard';
export { PhotoStrip } from './PhotoStrip';
export { useAddPhotos } from './useAddPhotos';
export { useAttachment } from './useAttachment';
export { useObjectPhotos } from './useObjectPhotos';
export { usePhotoPicker, type PhotoPicker } from './usePhotoPicker';
export { useSharePhoto } from './useSharePhoto';
