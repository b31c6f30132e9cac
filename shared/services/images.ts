/** A JPEG or PNG file on this device. An `Image` can show its `uri`. */
export interface LocalImage {
  uri: string;
  mimeType: string;
}

export type PickResult =
  /** `skippedCount` is the number of images that the member picked beyond the limit. */
  | { status: 'picked'; images: LocalImage[]; skippedCount?: number }
  | { status: 'cancelled' }
  | { status: 'denied' }
  /** The picker did not open, or a picked file could not be decoded. */
  | { status: 'failed' };

/** An icon is cropped to a square and keeps its transparency; a screenshot keeps its proportions. */
export type ImagePurpose = 'icon' | 'screenshot';

/** Picked images are converted, downsized and left in a cache that Android may purge. */
export interface ImagePicker {
  pick(purpose: ImagePurpose, maxCount: number): Promise<PickResult>;
  /** Recovers a pick during which Android killed the app. Resolves to null when there is none. */
  getPendingResult(purpose: ImagePurpose): Promise<PickResult | null>;
}

export interface FileStorage {
  /** Copies the image to a new file that survives restarts and cache purges. */
  persist(image: LocalImage): Promise<LocalImage>;
  /** Deletes a persisted file. A missing file is not an error. */
  remove(image: LocalImage): Promise<void>;
  /** Deletes the copies of the server's images, which include private screenshots. */
  clearImageCache(): Promise<void>;
  /** Resolves to the value for a multipart field, or to null when the file no longer exists. */
  createUploadPart(image: LocalImage): Promise<Blob | null>;
}
