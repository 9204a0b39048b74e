export interface Connectivity {
  /** Calls back at once with the present state, then on each change. */
  watch(listener: (online: boolean) => void): () => void;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface System {
  nowMs(): number;
  newUuid(): string;
  /** The phone's language, as a BCP 47 tag. */
  locale(): string;
  /** Opens the app's settings page, or with 'location', the page on which location can be enabled. */
  openSettings(topic?: 'location'): void;
  shareLink(link: { title: string; url: string }): Promise<void>;
  /** Calls back with each link that opens the app, the one that launched it included. */
  watchLinks(listener: (url: string) => void): () => void;
  watchForeground(listener: (inForeground: boolean) => void): () => void;
}
