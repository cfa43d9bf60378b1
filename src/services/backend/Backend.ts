import type { CallableName } from '@domain/contracts/callables';

/** The transport to Firebase. Timeouts and response validation are in src/api/apiClient.ts. */
export interface Backend {
  /**
   * Restores the stored anonymous account or creates one, and resolves to its uid.
   * Rejects with an ApiError whose code is `offline` or `signInRefused`.
   */
  signIn(): Promise<string>;
  /** Resolves to the unvalidated response of callable `name`. Rejects with an ApiError. */
  invoke(name: CallableName, payload: object): Promise<unknown>;
  /** Resolves to the number of free ingredient ratings that the server counted in `month`. */
  getRatingCount(month: string): Promise<number>;
  /**
   * Deletes the stored account with all its remote data, then the local auth record. Resolves
   * when there is no account or it is already deleted, and never creates one.
   */
  deleteAccount(): Promise<void>;
}
