import type { Home } from '@twofold/mobile/src/services/session/home';
import type { Kind } from '@twofold/mobile/src/services/store/kind';
import { hash } from 'node:crypto';

/** What a phone can show, independent of how it is stored. */
export interface HouseholdContents {
  /** Live records by `kind/id`. */
  records: Record<string, object>;
  /** The SHA-256 of each referenced file, by file id. */
  fileHashes: Record<string, string>;
}

export async function readContents(
  home: Home,
  kinds: readonly Kind[] = home.replica.kinds,
): Promise<HouseholdContents> {
  const contents: HouseholdContents = { records: {}, fileHashes: {} };
  for (const kind of kinds) {
    for (const record of home.records.all(kind)) {
      contents.records[`${kind.name}/${record.id}`] = record;
      for (const fileId of kind.files?.(record) ?? []) {
        if (fileId) contents.fileHashes[fileId] = hash('sha256', await home.files.read(fileId));
      }
    }
  }
  return contents;
}
