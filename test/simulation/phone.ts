import { MemoryStorage } from '@twofold/dev/stand-ins/memoryStorage';
import { defineKind } from '@twofold/mobile/src/services/store/kind';
import { createHash } from 'node:crypto';
import { z } from 'zod';

export const noteKind = defineKind({ name: 'note', version: 1, schema: z.object({ text: z.string() }) });

/** A UUID-shaped id that depends only on `seed`. */
function createSeededId(seed) {
  const digest = createHash('md5').update(seed).digest('hex');
  return digest.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** The real store and sync, with the history deciding what the timers, the socket and the system would. */
export class SimulatedPhone {
  home;
  frames = [];
  isKilled = false;
  writesUntilKill = Infinity;
  private counter = 0;
  private closeSocket = null;

  constructor(
    private readonly name,
    readonly device,
    private readonly ledger,
  ) {
    // Ties go by `rev`, so a history replays only if ids do.
    const randomId = () => createSeededId(`${name}${this.counter++}`);
    device.ports.cryptography = { ...device.ports.cryptography, randomId };
  }

  async launch() {
    await this.home?.close();
    const storage = new MemoryStorage(new Map(this.device.ports.storage.values));
    storage.beforeWrite = () => {
      this.isKilled ||= this.writesUntilKill-- === 0;
      if (this.isKilled) throw new Error('Killed');
    };
    Object.assign(this, { isKilled: false, writesUntilKill: Infinity, frames: [] });
    this.device.ports.storage = storage;
    this.home = await this.device.launch();
  }

  async edit({ action, target, length }) {
    const { records, replica } = this.home;
    const notes = records.all(noteKind);
    const existing = action === 'create' ? undefined : notes[target % notes.length];
    const { randomId } = this.device.ports.cryptography;
    const id = action === 'changeShared' ? createSeededId(`shared${target % 2}`) : (existing?.id ?? randomId());
    const stored = () => replica.table(noteKind.name).loadShelf().get(id);

    const before = stored();
    if (before?.deleted) return;
    if (action === 'remove') records.remove(noteKind, id);
    else records.put(noteKind, id, { text: `${this.name}${this.counter++}`.padEnd(length, '.') });
    const line = this.ledger.note(stored(), before);
    const [saving] = await Promise.allSettled([replica.save()]);
    line.isSaved = saving.status === 'fulfilled';
  }

  async call(name, { trouble, editMeanwhile }) {
    const { ports, backend } = this.device;
    ports.faults.set(trouble);
    const calling = this.home.syncer[name]();
    // By now the call has read the queue.
    await new Promise(process.nextTick);
    await Promise.all([calling, editMeanwhile && this.edit(editMeanwhile)]);
    ports.faults.clear();
    this.closeSocket ??= backend.listen({
      onFrame: (frame) => this.frames.push(frame),
      onClose: () => (this.closeSocket = null),
    });
  }

  async takeFrame(skipped) {
    const [frame] = this.frames.splice(skipped, 1);
    if (frame) await this.home.syncer.takeFrame(frame);
  }

  texts() {
    return Object.fromEntries(this.home.records.all(noteKind).map(({ id, text }) => [id, text]));
  }
}
