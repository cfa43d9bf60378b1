/** The file access that the Firestore media store needs. */
export interface PhotoFiles {
  readBytes(uri: string): Promise<Uint8Array>;
  /** Resolves to the URI of cached file `fileName`, or to null when it does not exist. */
  getCachedUri(fileName: string): Promise<string | null>;
  /** Resolves to the URI of the written file. */
  writeCachedFile(fileName: string, bytes: Uint8Array): Promise<string>;
  /** Resolves also when the file does not exist. */
  deleteCachedFile(fileName: string): Promise<void>;
  clearCache(): Promise<void>;
}
