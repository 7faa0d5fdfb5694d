export interface OutgoingFile {
  /** A file in the app's storage. It is copied on disk, never read into memory, and left unchanged. */
  uri: string;
  /** The file name that the receiving app sees, with its extension. Any text: the adapter sanitises it. */
  name: string;
  mime: string;
}

/** Passes a temporary copy of a file to another app. The adapter deletes the copy. */
export interface FileSharing {
  /** Resolves when the share sheet closes. */
  shareFile(file: OutgoingFile): Promise<void>;
  /** Resolves when the system viewer opens, or with `unsupported` if none handles the file's type. */
  openFile(file: OutgoingFile): Promise<'opened' | 'unsupported'>;
}
