export interface LocalFile {
  uri: string;
  name: string;
  type: string;
}

export type PhotoPick =
  | { kind: 'picked'; photos: LocalFile[] }
  | { kind: 'cancelled' | 'denied' | 'failed' };

export interface Photos {
  /** Picked photos survive a relaunch, until they are discarded. */
  pick(source: 'camera' | 'library', limit: number): Promise<PhotoPick>;
  discard(photo: LocalFile): Promise<void>;
}

export interface Documents {
  /** Null if the user cancels. */
  pick(): Promise<LocalFile | null>;
  /** Lets the user choose where the file goes. False if they cancel. */
  save(file: { name: string; type: string; text: string }): Promise<boolean>;
}
