import { shallow } from 'zustand/vanilla/shallow';
import type { Unsubscribe } from '../ports/subscription';
import type { FileQueue } from './fileQueue';
import type { Inventory } from './jobs';
import { describeFile, type FileState } from './status';

/** The files that are on screen. A file's state stays the same object until something about it changes. */
export class Watchers {
  private readonly listeners = new Map<string, Set<() => void>>();
  private readonly states = new Map<string, FileState>();

  constructor(
    private readonly inventory: Inventory,
    private readonly queue: FileQueue,
  ) {
    queue.state.subscribe(() => {
      for (const fileId of this.listeners.keys()) void this.refresh(fileId);
    });
  }

  has(fileId: string): boolean {
    return this.listeners.has(fileId);
  }

  listFileIds(): string[] {
    return [...this.listeners.keys()];
  }

  stateOf(fileId: string): FileState {
    const [known, latest] = [
      this.states.get(fileId),
      describeFile(this.inventory, this.queue.state.getState(), fileId),
    ];
    if (known && shallow(known, latest)) return known;
    this.states.set(fileId, latest);
    return latest;
  }

  add(fileId: string, listener: () => void): Unsubscribe {
    const listeners = (this.listeners.get(fileId) ?? new Set()).add(listener);
    this.listeners.set(fileId, listeners);
    void this.refresh(fileId);
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) this.listeners.delete(fileId);
    };
  }

  // A read that fails is tried again at the queue's next step.
  private async refresh(fileId: string): Promise<void> {
    await Promise.allSettled([this.inventory.ledger.load(), this.inventory.local.locate(fileId)]);
    for (const listener of this.listeners.get(fileId) ?? []) listener();
  }
}
