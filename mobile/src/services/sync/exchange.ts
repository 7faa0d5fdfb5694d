import type { PullReply, RefusalCode, Roster, SyncFrame, SyncPage } from '@twofold/protocol';
import { createStore } from 'zustand/vanilla';
import { isRejected, type Backend } from '../ports/backend';
import type { Clock } from '../ports/clock';
import type { Cipher } from '../ports/cryptography';
import type { Edit } from '../store/entry';
import type { Replica } from '../store/replica';
import { sealBatch } from './batch';
import type { Bookmark, Position } from './bookmark';
import type { Intake, OpenResult } from './intake';

export interface ExchangeParts {
  backend: Backend;
  bookmark: Bookmark;
  cipher: Cipher;
  clock: Clock;
  intake: Intake;
  replica: Replica;
  onRosterChange: (previous: Roster, next: Roster) => void;
}

export interface ExchangeStatus {
  /** The household's quota on the server is used up. */
  isStorageFull: boolean;
  /** Edits that the server would not take, by `rev`. They stay queued and are offered again at the next launch. */
  refused: ReadonlyMap<string, RefusalCode>;
  /** Records pulled since launch, for the first sync's progress. */
  received: number;
}

interface PulledPage extends PullReply, OpenResult {
  /** Null on the last page. */
  nextReply: Promise<PullReply> | null;
}

/** The steps of the sync protocol. They must run one at a time, which `Syncer` sees to. */
export class Exchange {
  readonly status = createStore<ExchangeStatus>(() => ({ isStorageFull: false, refused: new Map(), received: 0 }));
  /** Tombstones that the current `push` could not fit in the quota. Unlike `refused`, the next one retries them. */
  private readonly overQuotaRevs = new Set<string>();

  constructor(private readonly parts: ExchangeParts) {}

  async push(): Promise<void> {
    this.forgetOutdatedRefusals();
    this.overQuotaRevs.clear();
    let fits = await this.pushIfRoom();
    // Deleting is how a couple makes room, so tombstones go through on their own.
    if (!fits && (await this.pushAll((edit) => edit.deleted)) > 0) fits = await this.pushIfRoom();
    this.status.setState({ isStorageFull: !fits || this.overQuotaRevs.size > 0 });
  }

  async pull(): Promise<void> {
    const { bookmark, clock } = this.parts;
    let page = await this.openReply(this.downloadPageAfter(bookmark.current));
    while (page.nextReply) {
      // The next page is opened while this one is stored. If `takePage` rejects, it is discarded.
      const nextPage = this.openReply(page.nextReply);
      nextPage.catch(() => undefined);
      await this.takePage(page);
      page = await nextPage;
    }
    await this.takePage(page);
    if (await this.resetCursorForCorruptPages()) return this.pull();
    await bookmark.markSynced(clock.now(), Date.parse(page.serverTime));
  }

  async takeFrame(frame: SyncFrame): Promise<void> {
    const { head, cursorCommit } = this.parts.bookmark.current;
    if (frame.head === cursorCommit) return;
    // The greeting after a first sync is no news, and its remaining tombstones can wait for the next poll.
    if (frame.after === null && frame.head === head && cursorCommit === null) return;
    // Once a push has told of some third commit, only the server knows whether this frame leads up to it.
    const followsOn =
      frame.after !== null && frame.after === cursorCommit && (head === frame.after || head === frame.head);
    await (followsOn ? this.takePage(await this.openPage(frame)) : this.pull());
  }

  /** For a server that lost some of what it had acknowledged. The order makes it safe to kill at any point. */
  async startOver(): Promise<void> {
    await this.parts.replica.markAllUnsent();
    await this.parts.bookmark.move({ cursor: null, head: null, cursorCommit: null });
  }

  /** Returns whether there was a new corrupt page, whose entries only a pull from the start restores. */
  private async resetCursorForCorruptPages(): Promise<boolean> {
    const { bookmark, replica } = this.parts;
    const knownKeys = bookmark.current.corruptPageKeys;
    const corruptKeys = replica.listCorruptPages().map(({ key }) => key);
    const newKeys = corruptKeys.filter((key) => !knownKeys.includes(key));
    if (newKeys.length === 0) return false;
    await bookmark.move({ cursor: null, cursorCommit: null, corruptPageKeys: [...knownKeys, ...newKeys] });
    return true;
  }

  private downloadPageAfter({ cursor, head }: Pick<Position, 'cursor' | 'head'>): Promise<PullReply> {
    return this.parts.backend.pull({ since: cursor ?? undefined, head: head ?? undefined });
  }

  /** Requests the following page first, so that it is downloaded while this one is decrypted. */
  private async openReply(pendingReply: Promise<PullReply>): Promise<PulledPage> {
    const reply = await pendingReply;
    // A first sync ends as soon as the household can be shown. The next pull brings the rest.
    const endsFirstSync = reply.onlyTombstonesRemain && this.parts.bookmark.current.syncedAt === null;
    const nextReply = reply.more && !endsFirstSync ? this.downloadPageAfter(reply) : null;
    nextReply?.catch(() => undefined);
    return { ...(await this.openPage(reply)), nextReply };
  }

  private async openPage<Page extends SyncPage>(page: Page): Promise<Page & OpenResult> {
    return { ...page, ...(await this.parts.intake.openEnvelopes(page.records)) };
  }

  private async takePage(page: SyncPage & OpenResult): Promise<void> {
    const { bookmark, intake } = this.parts;
    await bookmark.move({ head: page.head });
    const { cursor, roster } = bookmark.current;
    // Without a cursor, `roster` predates a restore or a reconnection. `receive` saves what the listener writes.
    if (cursor !== null && roster && JSON.stringify(roster) !== JSON.stringify(page.household)) {
      this.parts.onRosterChange(roster, page.household);
    }
    await intake.receive(page);
    await bookmark.move({ cursor: page.cursor, cursorCommit: page.more ? null : page.head, roster: page.household });
    this.status.setState(({ received }) => ({ received: received + page.records.length }));
  }

  private async pushIfRoom(): Promise<boolean> {
    try {
      await this.pushAll(() => true);
      return true;
    } catch (error) {
      if (isRejected(error, 'storage_full')) return false;
      throw error;
    }
  }

  /** Gives how many edits it sent. */
  private async pushAll(isWanted: (edit: Edit) => boolean): Promise<number> {
    const { backend, bookmark, cipher, intake, replica } = this.parts;
    const isDue = (edit: Edit): boolean =>
      isWanted(edit) && !this.overQuotaRevs.has(edit.rev) && !this.status.getState().refused.has(edit.rev);

    for (let sent = 0; ;) {
      const { edits, envelopes } = await sealBatch(cipher, replica.unsent(), isDue);
      if (edits.length === 0) return sent;
      const head = bookmark.current.head ?? undefined;
      const reply = await backend.push({ records: envelopes, head, since: this.getPushCursor() });
      await bookmark.move({ head: reply.head });
      for (const { id, code } of reply.refused)
        this.flagRefused(
          edits.find((edit) => edit.id === id),
          code,
        );
      replica.merge(edits.filter(isDue));
      await intake.receive(await intake.openEnvelopes(reply.superseded));
      if (reply.cursor !== undefined) await bookmark.move({ cursor: reply.cursor, cursorCommit: reply.head });
      sent += edits.length;
    }
  }

  /** The `since` of a push, with which the server does not send the pushed records back. */
  private getPushCursor(): string | undefined {
    const { cursor, cursorCommit, head } = this.parts.bookmark.current;
    // An unopened envelope is discarded only when a good version arrives, which may be this phone's own.
    const hasUnopened = this.parts.intake.status.getState().unopened > 0;
    return cursor !== null && cursorCommit === head && !hasUnopened ? cursor : undefined;
  }

  private flagRefused(edit: Edit | undefined, code: RefusalCode): void {
    if (!edit) return;
    if (code === 'storage_full') this.overQuotaRevs.add(edit.rev);
    else this.status.setState(({ refused }) => ({ refused: new Map(refused).set(edit.rev, code) }));
  }

  private forgetOutdatedRefusals(): void {
    const { refused } = this.status.getState();
    if (refused.size === 0) return;
    const queued = new Set(Array.from(this.parts.replica.unsent(), (edit) => edit.rev));
    this.status.setState({ refused: new Map([...refused].filter(([rev]) => queued.has(rev))) });
  }
}
