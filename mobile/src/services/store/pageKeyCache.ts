import type { Ports } from '../ports';
import type { RecordIndex } from './kind';
import { decodePage, getWriteId } from './pageCodec';
import { decodeRecord, getTemplate } from './row';
import type { PageText } from './shelf';

const STORAGE_KEY = 'records.pageKeys';

/** About 150 kB of JSON, which parses within a frame. */
export const PAGES_PER_IDLE_STEP = 12;

type KeysByWriteId = Partial<Record<string, string[]>>;
type CacheContent = Partial<Record<string, KeysByWriteId>>;

/**
 * For each index with a `cacheName`, the keys that occur in each stored page. It lists a page by its `writeId`, so
 * the entry of a rewritten page matches nothing and an edit does not have to update the cache.
 */
export class PageKeyCache {
  private lastWrite: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  private constructor(
    private readonly ports: Pick<Ports, 'scheduler' | 'storage'>,
    private readonly content: CacheContent,
  ) {}

  /** Never rejects: a cache that cannot be read or parsed counts as empty, and `update` replaces it. */
  static async open(ports: Pick<Ports, 'scheduler' | 'storage'>): Promise<PageKeyCache> {
    try {
      return new PageKeyCache(ports, JSON.parse((await ports.storage.read(STORAGE_KEY)) ?? '{}') as CacheContent);
    } catch {
      return new PageKeyCache(ports, {});
    }
  }

  /** Undefined if `page` has been written since the last `update`. */
  getKeys(cacheName: string, { text }: PageText): string[] | undefined {
    const writeId = getWriteId(text);
    return writeId ? this.content[cacheName]?.[writeId] : undefined;
  }

  /**
   * Lists `pages`, which must be all those of one kind and hold no entry twice. `getIndexes` is called once the
   * current render has ended. Never rejects, because an outdated cache only costs time.
   */
  async update(pages: readonly PageText[], getIndexes: () => RecordIndex[]): Promise<void> {
    await this.ports.scheduler.waitUntilIdle();
    for (const index of getIndexes()) await this.updateIndex(index, pages).catch(() => undefined);
  }

  /** Resolves once nothing more will be written. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled([this.lastWrite]);
  }

  private async updateIndex(index: RecordIndex, pages: readonly PageText[]): Promise<void> {
    const { cacheName } = index;
    if (!cacheName) return;
    const keysByWriteId: KeysByWriteId = {};
    let parsedCount = 0;
    for (const page of pages) {
      const writeId = getWriteId(page.text);
      if (!writeId) continue;
      const cachedKeys = this.getKeys(cacheName, page);
      if (!cachedKeys && parsedCount++ % PAGES_PER_IDLE_STEP === 0) await this.ports.scheduler.waitUntilIdle();
      keysByWriteId[writeId] = cachedKeys ?? listPageKeys(index, page);
    }
    if (parsedCount === 0 || this.isClosed) return;
    this.content[cacheName] = keysByWriteId;
    this.lastWrite = this.ports.storage.write(STORAGE_KEY, JSON.stringify(this.content));
    await this.lastWrite;
  }
}

function listPageKeys(index: RecordIndex, { text }: PageText): string[] {
  const liveRows = decodePage(text).filter((row) => !getTemplate(row).deleted);
  return [...new Set(liveRows.flatMap((row) => index.keysOf(decodeRecord(row))))];
}
