/** The household's files on this phone, unsealed. They go by id, because the app's folder can move. */
export interface FileStorage {
  ids(): Promise<string[]>;
  /** Copies a picked file in. Like `write`, it leaves the file whole or absent. */
  copyIn(fileId: string, sourceUri: string): Promise<void>;
  write(fileId: string, bytes: Uint8Array): Promise<void>;
  read(fileId: string): Promise<Uint8Array>;
  /** An address that an image can show. Never store it. */
  uriOf(fileId: string): Promise<string>;
  remove(fileId: string): Promise<void>;
  removeAll(): Promise<void>;
}

/** A file that a picker handed over, still in a temporary place. */
export interface PickedFile {
  uri: string;
  name: string;
  mime: string;
  size: number;
}
