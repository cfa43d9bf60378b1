export interface UploadOptions {
  isProgressPhoto: boolean;
  /** Awaited before any byte is sent, so that the caller can record the reference first. */
  onReference?(photoRef: string): Promise<void>;
}

export interface MediaStore {
  /**
   * Uploads the JPEG at `uri` and resolves to its reference. An upload that is not a progress
   * photo expires. Rejects with an ApiError.
   */
  upload(uri: string, options: UploadOptions): Promise<string>;
  /** Resolves to a local URI of the photo, from the disk cache when it is there. */
  get(photoRef: string): Promise<string>;
  /** Deletes the remote photo and its cached copy. Resolves when neither exists. */
  delete(photoRef: string): Promise<void>;
  /** Deletes every cached copy on this device. */
  clearCache(): Promise<void>;
}
