/** Secrets of under 2 kB each, named with letters, digits and `._-`. */
export interface Keychain {
  /** Null only where nothing is stored: a failed read rejects. */
  read(name: string): Promise<string | null>;
  write(name: string, secret: string): Promise<void>;
  remove(name: string): Promise<void>;
}
