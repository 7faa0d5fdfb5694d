import type { Ports } from '../ports';
import type { RecordIndex } from './kind';
import { getWriteId } from './pageCodec';
import type { PageWriter } from './pageWriter';
import { decodeRecord, getTemplate, type Row } from './row';
import type { PageText, PageVersion } from './shelf';

const STORAGE_KEY = 'records.pageKeys';

/** About 2,000 records, whose keys are computed within a frame. */
const PAGES_PER_IDLE_STEP = 32;

export type StorePorts = Pick<Ports, 'buildId' | 'scheduler' | 'storage'>;

type KeysByWriteId = Partial<Record<string, string[]>>;
type KeysByCacheName = Partial<Record<string, KeysByWriteId>>;

interface StoredCache {
  /** Another build's indexes may compute other keys. */
  buildId?: string;
  keys?: KeysByCacheName;
}

/**
 * For each index with a `cacheName`, the keys that occur in each stored page. It lists a page by its `writeId`, so
 * the entry of a rewritten page matches nothing and an edit does not have to update the cache.
 */
export class PageKeyCache {
  private lastWrite: Promise<unknown> = Promise.resolve();
  private isClosed = false;

  private constructor(
    private readonly ports: StorePorts,
    private readonly writer: PageWriter,
    private readonly keys: KeysByCacheName = {},
  ) {}

  /** Never rejects: a cache that is unreadable or from another build counts as empty, and `update` replaces it. */
  static async open(ports: StorePorts, writer: PageWriter): Promise<PageKeyCache> {
    try {
      const { buildId, keys } = JSON.parse((await ports.storage.read(STORAGE_KEY)) ?? '{}') as StoredCache;
      return new PageKeyCache(ports, writer, buildId === ports.buildId ? keys : {});
    } catch {
      return new PageKeyCache(ports, writer);
    }
  }

  /** Undefined if `page` has been written since the last `update`. */
  getKeys(cacheName: string, { text }: PageText): string[] | undefined {
    const writeId = getWriteId(text);
    return writeId ? this.keys[cacheName]?.[writeId] : undefined;
  }

  /** Lists `pages`, which must be all those of the index's kind and hold no entry twice. */
  async update(cacheName: string, index: RecordIndex, pages: readonly PageVersion[]): Promise<void> {
    const keysByWriteId: KeysByWriteId = {};
    let computedCount = 0;
    for (const { writeId, rows } of pages) {
      const cachedKeys = this.keys[cacheName]?.[writeId];
      if (!cachedKeys && computedCount++ % PAGES_PER_IDLE_STEP === 0) await this.ports.scheduler.waitUntilIdle();
      keysByWriteId[writeId] = cachedKeys ?? listPageKeys(index, rows);
    }
    if (computedCount === 0 || this.isClosed) return;
    this.keys[cacheName] = keysByWriteId;
    this.lastWrite = this.writeAfterPages();
    await this.lastWrite;
  }

  /** Resolves once nothing more will be written. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.allSettled([this.lastWrite]);
  }

  /** If a moved entry's new page were listed before its old page is rewritten, launch could read only the old copy. */
  private async writeAfterPages(): Promise<void> {
    const text = JSON.stringify({ buildId: this.ports.buildId, keys: this.keys } satisfies StoredCache);
    await this.writer.flush();
    await this.ports.storage.write(STORAGE_KEY, text);
  }
}

function listPageKeys(index: RecordIndex, rows: readonly Row[]): string[] {
  const keys = new Set<string>();
  for (const row of rows) {
    const { deleted, held } = getTemplate(row);
    if (!deleted && !held) for (const key of index.keysOf(decodeRecord(row))) keys.add(key);
  }
  return [...keys];
}
