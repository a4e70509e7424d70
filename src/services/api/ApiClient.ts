export interface AvailableUpdate {
  version: string;
  /** Always an `https:` URL. */
  url: string;
}

/** The app's only two outbound calls. Neither rejects, retries or outlasts 5 s. */
export interface ApiClient {
  /** Sends the error's type and stack frames, never its message. */
  reportCrash(error: unknown): Promise<void>;
  /** Resolves null unless the server names a version newer than the installed one. */
  fetchAvailableUpdate(): Promise<AvailableUpdate | null>;
}
