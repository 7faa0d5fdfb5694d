import type { Lifecycle } from '@twofold/mobile/src/services/ports/lifecycle';
import type { Unsubscribe } from '@twofold/mobile/src/services/ports/subscription';
import type { InboxFile, IntentConfig, Voice } from '@twofold/mobile/src/services/ports/voice';
import { createStore } from 'zustand/vanilla';

/** The files in a phone's `voice` directory, and its latest speech output. */
export interface VoiceState {
  config: IntentConfig | null;
  itemNames: readonly string[];
  inbox: InboxFile[];
  spokenText: string | null;
}

export const EMPTY_VOICE_STATE: VoiceState = { config: null, itemNames: [], inbox: [], spokenText: null };

export class MemoryVoice implements Voice {
  readonly state = createStore(() => EMPTY_VOICE_STATE);

  constructor(private readonly lifecycle: Lifecycle) {}

  publishConfig(config: IntentConfig): Promise<void> {
    return Promise.resolve(this.state.setState({ config }));
  }

  publishItemNames(itemNames: readonly string[]): Promise<void> {
    return Promise.resolve(this.state.setState({ itemNames }));
  }

  readInbox(): Promise<InboxFile[]> {
    return Promise.resolve(this.state.getState().inbox);
  }

  /** The native side's write. */
  writeInboxFile(id: string, entry: object): void {
    this.state.setState(({ inbox }) => ({ inbox: [...inbox, { id, json: JSON.stringify(entry) }] }));
  }

  removeInboxFile(id: string): Promise<void> {
    return Promise.resolve(this.state.setState(({ inbox }) => ({ inbox: inbox.filter((file) => file.id !== id) })));
  }

  onInboxChange(listener: () => void): Unsubscribe {
    return this.state.subscribe(({ inbox }, previous) => {
      // A suspended app runs no JavaScript.
      if (inbox.length > previous.inbox.length && this.lifecycle.presence() !== 'background') listener();
    });
  }

  clear(): Promise<void> {
    return Promise.resolve(this.state.setState(EMPTY_VOICE_STATE));
  }

  speak(spokenText: string): void {
    this.state.setState({ spokenText });
  }
}
