export interface Move {
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  onProgress: (bytesSoFar: number) => void;
}

export interface RawReply {
  status: number;
  body: string;
}

/** Carries a file's sealed bytes. It need not judge what comes back. */
export interface FileMover {
  /** Sends a PUT, and resolves whatever the status. */
  upload(sealed: Uint8Array, move: Move): Promise<RawReply>;
  /** Rejects unless the status is 2xx. */
  download(move: Move): Promise<Uint8Array>;
}
