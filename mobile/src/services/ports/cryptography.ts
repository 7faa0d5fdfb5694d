/** AES-256-GCM under one key. Sealed bytes are a fresh 12-byte nonce, the ciphertext and a 16-byte tag. */
export interface Cipher {
  /** `label` is the additional authenticated data. It must be ASCII. */
  seal(plain: Uint8Array, label: string): Promise<Uint8Array>;
  /** Rejects if `sealed` or `label` was changed. */
  open(sealed: Uint8Array, label: string): Promise<Uint8Array>;
  /** Like `open`, without decoding `sealed` in JavaScript. Malformed input may throw instead of rejecting. */
  openBase64(sealed: string, label: string): Promise<Uint8Array | ArrayBuffer>;
}

export interface Cryptography {
  randomBytes(count: number): Uint8Array;
  /** A lower-case UUID. */
  randomId(): string;
  computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
  cipherFor(key: Uint8Array): Promise<Cipher>;
}
