import { LIMITS } from '@twofold/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Ports } from '../ports';
import type { Backend } from '../ports/backend';
import type { Cipher } from '../ports/cryptography';
import type { PickedFile } from '../ports/fileStorage';
import type { Unsubscribe } from '../ports/subscription';
import type { Replica } from '../store/replica';
import type { Syncer } from '../sync/syncer';
import { Checksums, readVerified } from './checksums';
import { deleteLocalFile, deleteUnusedFiles } from './cleanUp';
import { FileQueue, type Choose } from './fileQueue';
import { firstUpload, type Inventory } from './jobs';
import { Ledger } from './ledger';
import { LiveTransfers } from './liveTransfers';
import { LocalFiles } from './localFiles';
import { FILE_PROBLEMS, FileTooLarge } from './problems';
import { References } from './references';
import { summarise, type FilesStatus, type FileState } from './status';
import { Watchers } from './watchers';

export interface FilesParts extends Pick<
  Ports,
  'clock' | 'cryptography' | 'fileStorage' | 'lifecycle' | 'network' | 'storage'
> {
  backend: Backend;
  cipher: Cipher;
  replica: Replica;
  syncer: Syncer;
}

/** The household's photos and documents. Making one reads nothing, so it costs the launch nothing. */
export class Files {
  readonly status: StoreApi<FilesStatus>;
  private readonly inventory: Inventory;
  private readonly queue: FileQueue;
  private readonly watchers: Watchers;
  private readonly addedSinceLaunch = new Set<string>();
  private readonly awaited = new Set<string>();
  private readonly verifiedSinceLaunch = new Set<string>();
  private live: LiveTransfers | undefined;
  private isClosed = false;

  constructor(private readonly parts: FilesParts) {
    const { backend, cipher, cryptography, fileStorage, replica, storage, syncer } = parts;
    this.inventory = {
      checksums: new Checksums(storage, cryptography),
      ledger: new Ledger(storage, 'files.ledger'),
      local: new LocalFiles(fileStorage),
      references: new References(replica),
    };
    this.queue = new FileQueue({ ...this.inventory, backend, cipher, syncer });
    this.watchers = new Watchers(this.inventory, this.queue);
    this.status = createStore(() => summarise(this.queue.state.getState()));
    this.queue.state.subscribe((state) => this.status.setState(summarise(state)));
  }

  /** Copies a file in and gives its id. It is uploaded once a record holds that id. */
  add({ name, size, uri }: PickedFile): Promise<string> {
    return this.takeIn(name, size, uri);
  }

  /** `name` is only for the message if the file is too large. */
  addBytes(name: string, bytes: Uint8Array): Promise<string> {
    return this.takeIn(name, bytes.length, bytes);
  }

  /** Gives the file's address, fetching it ahead of all others if need be. Rejects with a message to show. */
  async fetchNow(fileId: string): Promise<string> {
    await this.bringHere(fileId);
    return this.parts.fileStorage.uriOf(fileId);
  }

  /** Like `fetchNow`, but gives the bytes. A corrupt file is downloaded again. */
  async read(fileId: string): Promise<Uint8Array> {
    await this.bringHere(fileId);
    const bytes = await readVerified(this.inventory, fileId);
    if (bytes) return bytes;
    await this.bringHere(fileId);
    return this.inventory.local.read(fileId);
  }

  /** Deletes those of `fileIds` that no record references. Never rejects: periodic clean-up retries a failure. */
  async deleteUnreferenced(fileIds: readonly string[]): Promise<void> {
    for (const fileId of fileIds) {
      if (this.isClosed || this.inventory.references.all().has(fileId)) continue;
      this.addedSinceLaunch.delete(fileId);
      if (this.queue.state.getState().moving?.fileId === fileId) this.queue.interrupt();
      await deleteLocalFile(this.inventory, fileId).catch(() => undefined);
    }
  }

  stateOf(fileId: string): FileState {
    return this.watchers.stateOf(fileId);
  }

  /** A watched file moves before the others, and is verified once per launch. */
  watch(fileId: string, listener: () => void): Unsubscribe {
    if (this.stateOf(fileId).problem || !this.verifiedSinceLaunch.has(fileId)) this.live?.hurry(fileId);
    return this.watchers.add(fileId, listener);
  }

  /** Syncs records, tries every upload once, and gives what is still waiting. */
  sendAll(): Promise<FilesStatus> {
    return this.tryEach(firstUpload);
  }

  /** Like `sendAll`, followed by every download. */
  drain(): Promise<FilesStatus> {
    return this.tryEach((untried) => firstUpload(untried) ?? untried[0]);
  }

  keepInSync(): void {
    const { inventory, parts, queue } = this;
    this.live ??= new LiveTransfers({
      ...parts,
      queue,
      references: inventory.references,
      isOnScreen: (fileId) => this.watchers.has(fileId),
      onIdle: async () => {
        await queue.turns.take(() =>
          deleteUnusedFiles(inventory, parts.syncer.status.getState(), this.addedSinceLaunch, parts.clock.now()),
        );
        await this.verifyWatchedFiles();
      },
    });
  }

  /** Forgets what the server was known to have. The syncer calls it on meeting a restored server. */
  async startOver(): Promise<void> {
    // Tombstones that the server lost are about to erase files again. `rest` waits behind the call that sends them.
    this.queue.holdUntil(this.parts.syncer.rest());
    await this.inventory.ledger.clear();
    this.live?.reconnect();
  }

  /** Resolves once nothing more will be written. */
  async close(): Promise<void> {
    this.isClosed = true;
    this.live?.stop();
    await Promise.all([this.queue.close(), this.inventory.local.close(), this.inventory.checksums.close()]);
  }

  private async takeIn(name: string, size: number, source: Uint8Array | string): Promise<string> {
    if (size > LIMITS.fileBytes) throw new FileTooLarge(name);
    const fileId = this.parts.cryptography.randomId();
    this.addedSinceLaunch.add(fileId);
    await this.inventory.local.put(fileId, source).catch((cause: unknown) => {
      throw new Error(`“${name}” could not be saved on this phone. Free up some space and try again.`, { cause });
    });
    return fileId;
  }

  private async bringHere(fileId: string): Promise<void> {
    const { local } = this.inventory;
    await local.load();
    if (local.ids.has(fileId)) return;

    this.awaited.add(fileId);
    const { moving } = this.queue.state.getState();
    if (moving && !this.awaited.has(moving.fileId)) this.queue.interrupt();
    const attempt = await this.queue
      .run((ready) => ready.find((job) => job.fileId === fileId && job.direction === 'down'))
      .finally(() => this.awaited.delete(fileId));
    if (local.ids.has(fileId)) return;
    throw new Error(
      attempt?.problem
        ? `This file is not on this phone yet. ${FILE_PROBLEMS[attempt.problem]}.`
        : 'This file has been deleted.',
    );
  }

  private async verifyWatchedFiles(): Promise<void> {
    const { inventory, queue, verifiedSinceLaunch } = this;
    for (const fileId of this.watchers.listFileIds()) {
      if (this.isClosed || verifiedSinceLaunch.has(fileId)) continue;
      verifiedSinceLaunch.add(fileId);
      // A file that is not here yet is verified by its download.
      if (!inventory.local.ids.has(fileId)) continue;
      const bytes = await queue.turns.take(() => readVerified(inventory, fileId));
      if (!bytes) this.live?.hurry(fileId);
    }
  }

  private async tryEach(choose: Choose): Promise<FilesStatus> {
    const tried = new Set<string>();
    let isOnline = (await this.parts.syncer.sync()) === 'synced';
    while (isOnline) {
      const attempt = await this.queue.run((ready) => choose(ready.filter(({ fileId }) => !tried.has(fileId))));
      if (!attempt) break;
      tried.add(attempt.fileId);
      isOnline = attempt.problem !== 'offline';
    }
    await this.queue.survey();
    return this.status.getState();
  }
}
