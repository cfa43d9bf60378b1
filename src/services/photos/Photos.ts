export interface Photos {
  /** Resolves to the URI of the chosen photo, or to null when the user cancels. */
  pickFromLibrary(): Promise<string | null>;
  /** Deletes every captured, picked and resized file. */
  deleteTemporaryFiles(): Promise<void>;
}
