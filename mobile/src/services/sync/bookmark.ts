import type { Roster } from '@twofold/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../ports/storage';

const BOOKMARK_KEY = 'sync.bookmark';

export interface Position {
  cursor: string | null;
  /** The latest commit that this phone has heard of. A server that lacks it was restored. */
  head: string | null;
  /** The commit that `cursor` stands at, or null in the middle of one. After a push it is behind `head`. */
  cursorCommit: string | null;
  /** Null until the server has first answered. */
  roster: Roster | null;
  /** When a pull last completed; null until the first one has. */
  syncedAt: number | null;
  /** The server's clock at `syncedAt`. */
  serverTime: number | null;
  /** The corrupt pages for which `cursor` has been reset, so that each causes only one full pull. */
  corruptPageKeys: readonly string[];
}

const START: Position = {
  cursor: null,
  head: null,
  cursorCommit: null,
  roster: null,
  syncedAt: null,
  serverTime: null,
  corruptPageKeys: [],
};

/** How far this phone has synced. */
export class Bookmark {
  readonly position: StoreApi<Position>;

  private constructor(
    private readonly storage: KeyValueStorage,
    position: Position,
  ) {
    this.position = createStore(() => position);
  }

  static async open(storage: KeyValueStorage): Promise<Bookmark> {
    const stored = await storage.read(BOOKMARK_KEY);
    return new Bookmark(storage, { ...START, ...(JSON.parse(stored ?? '{}') as Partial<Position>) });
  }

  get current(): Position {
    return this.position.getState();
  }

  /** Whether a pull from the start has completed since the corrupt page `pageKey` was found. */
  isPageRestored(pageKey: string): boolean {
    return this.current.corruptPageKeys.includes(pageKey) && this.current.cursorCommit !== null;
  }

  /** Takes effect only once it is stored. Writes nothing if nothing differs. */
  async move(changes: Partial<Position>): Promise<void> {
    const differing = Object.entries(changes).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(this.current[name as keyof Position]),
    );
    if (differing.length > 0) await this.store({ ...this.current, ...Object.fromEntries(differing) });
  }

  /** Only the first time is stored at once; later ones ride along with the next write, so an idle poll makes none. */
  async markSynced(syncedAt: number, serverTime: number): Promise<void> {
    if (this.current.syncedAt === null) await this.move({ syncedAt, serverTime });
    else this.position.setState({ syncedAt, serverTime });
  }

  async store(position = this.current): Promise<void> {
    await this.storage.write(BOOKMARK_KEY, JSON.stringify(position));
    this.position.setState(position);
  }
}
