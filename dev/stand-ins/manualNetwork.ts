import type { Network } from '@twofold/mobile/src/services/ports/network';
import type { Unsubscribe } from '@twofold/mobile/src/services/ports/subscription';

export class ManualNetwork implements Network {
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  onChange(listener: (isConnected: boolean) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    for (const listener of [...this.listeners]) listener(isConnected);
  }
}
