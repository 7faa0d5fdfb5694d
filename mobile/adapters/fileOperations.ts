import type { Directory, File } from 'expo-file-system';

export function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Much of expo-file-system is synchronous. This converts an exception from `call` into a rejection. */
export function runAsync<Result>(call: () => Result): Promise<Result> {
  return Promise.resolve().then(call);
}
