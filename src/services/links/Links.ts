/** The URLs that widgets, shortcuts and other apps open. */
export interface Links {
  /** Resolves to the URL that launched the app, on every call. */
  getLaunchUrl(): Promise<string | null>;
  /** Returns a function that removes `listener`. */
  subscribeToUrls(listener: (url: string) => void): () => void;
}
