export interface JpegFormat {
  /** The limit of the longer edge. A smaller photo is not enlarged. */
  maxEdgePixels: number;
  /** From 0 to 1. */
  quality: number;
}

/** A temporary JPEG file and its content. */
export interface JpegPhoto {
  uri: string;
  base64: string;
}

export interface Photos {
  /** Resolves to the URI of a temporary copy of the chosen photo, or to null on cancellation. */
  pickFromLibrary(): Promise<string | null>;
  /** Writes the image at `uri` to a new temporary file, upright and without EXIF. */
  encodeJpeg(uri: string, format: JpegFormat): Promise<JpegPhoto>;
  /** Resolves also when the file does not exist. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Deletes every captured, picked and resized file. */
  deleteTemporaryFiles(): Promise<void>;
}
