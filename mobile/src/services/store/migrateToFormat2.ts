import { beats } from '@twofold/protocol';
import type { KeyValueStorage } from '../ports/storage';
import type { Entry } from './entry';
import { getPageKey, PageWriter, readPages } from './pageWriter';
import { Shelf, type PageText } from './shelf';

const FORMAT_1_PAGE_KEY = /^records\/(\w+)\/(\d+)$/;
const EMPTY_FORMAT_1_PAGE = '{"settled":true,"entries":[]}';

/** Bounds the free space that the migration needs, because a batch is removed as soon as it has been copied. */
const PAGES_PER_BATCH = 16;

/** Repacks format 1's pages of whole entries. At every point, each entry is stored in at least one of the formats. */
export async function migrateToFormat2(storage: KeyValueStorage): Promise<void> {
  const writer = new PageWriter(storage);
  // Not empty after an interrupted run.
  const migratedPages = await readPages(storage);
  // iOS removes a value before its key, so a kill can leave only the key of a page that has been copied.
  const format1Pages = await readPages(storage, { keyPattern: FORMAT_1_PAGE_KEY, fallbackText: EMPTY_FORMAT_1_PAGE });

  for (const [kindName, pages] of format1Pages) {
    const shelf = new Shelf(migratedPages.get(kindName));
    for (let startIndex = 0; startIndex < pages.length; startIndex += PAGES_PER_BATCH) {
      const batch = pages.slice(startIndex, startIndex + PAGES_PER_BATCH);
      for (const page of batch) {
        try {
          copyEntries(page, shelf);
        } catch {
          // Copied verbatim, it is handled like any corrupt page of format 2.
          await storage.write(getPageKey(kindName, shelf.reservePage()), page.text);
        }
      }
      writer.markChanged(kindName, shelf);
      await writer.flush();
      await storage.remove(batch.map(({ number }) => `records/${kindName}/${number}`));
    }
  }
}

function copyEntries({ text }: PageText, shelf: Shelf): void {
  for (const entry of (JSON.parse(text) as { entries: Entry[] }).entries) {
    const duplicate = shelf.get(entry.id);
    // Of two copies of one version the unsent one is kept, because sending a version twice is harmless.
    const isPreferred = !duplicate || beats(entry, duplicate) || (entry.rev === duplicate.rev && entry.unsent);
    if (isPreferred) shelf.put(entry);
  }
}
