import type { Lifecycle, Presence } from '@twofold/mobile/src/services/ports/lifecycle';
import type { Unsubscribe } from '@twofold/mobile/src/services/ports/subscription';

export class ManualLifecycle implements Lifecycle {
  private current: Presence = 'active';
  private readonly listeners = new Set<(presence: Presence) => void>();

  presence(): Presence {
    return this.current;
  }

  onChange(listener: (presence: Presence) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  set(presence: Presence): void {
    this.current = presence;
    for (const listener of [...this.listeners]) listener(presence);
  }
}
