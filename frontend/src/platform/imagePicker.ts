export type ImageSource = 'camera' | 'library';

/** A JPEG in a temporary location. Read it with `files.readExternalBytes`. */
export interface PickedImage {
  uri: string;
  /** A second JPEG whose longer edge is at most 400 pixels. */
  thumbnailUri: string;
  width: number;
  height: number;
}

export type ImagePickResult =
  | { status: 'picked'; images: PickedImage[] }
  | { status: 'cancelled' }
  | { status: 'denied' };

export interface ImagePicker {
  /** The images' longer edge is at most 2048 pixels. */
  pickImages(source: ImageSource): Promise<ImagePickResult>;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
