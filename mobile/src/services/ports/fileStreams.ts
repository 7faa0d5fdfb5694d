/** Random access to a file on disk. It stays readable until `close`, even if the file is deleted. */
export interface FileReader {
  /** In bytes. */
  size: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  close(): void;
}

export interface TemporaryFileWriter {
  append(bytes: Uint8Array): void;
  /** Returns the URI of the finished file. */
  close(): string;
  /** Also closes the file. Idempotent. */
  delete(): void;
}

/** Files that are too large to hold in memory. */
export interface FileStreams {
  openReader(uri: string): Promise<FileReader>;
  /** The next launch deletes the file if the caller has not. */
  createTemporaryFile(): TemporaryFileWriter;
}
