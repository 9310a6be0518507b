/** A file in `downloads`, which is the folder that other apps may be handed a file from. */
export interface SharedFile {
  path: string;
  mime: string;
}

export interface Sharing {
  /** Opens the system's share sheet. Backing out of it is no error. */
  share: (file: SharedFile) => Promise<void>;
  /** Needs the `addToPhotos` permission. */
  saveToPhotos: (file: SharedFile) => Promise<void>;
  /** Asks where the file should go. False if the member backs out. */
  saveToFiles: (file: SharedFile) => Promise<boolean>;
}
