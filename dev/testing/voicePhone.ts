import { readItems, seedShoppingList, shoppingListId } from '@twofold/mobile/src/screens/lists/edits/lists';
import { removeRedundantSpokenItems, shoppingVoiceTarget } from '@twofold/mobile/src/screens/lists/edits/voice';
import { listsKinds, type ListItem } from '@twofold/mobile/src/screens/lists/kinds';
import { inOrder } from '@twofold/mobile/src/screens/lists/rules/contents';
import { Session } from '@twofold/mobile/src/services/session/session';
import type { Module } from '@twofold/mobile/src/services/session/state';
import { addLines } from '../sample/lists';
import type { MemoryServer } from '../stand-ins/memoryBackend';
import { addShoppingItem } from '../stand-ins/voice/addShoppingItem';
import { SessionPhone } from './sessionPhone';

const STEP_MS = 1000;

const listsModule: Module = {
  kinds: listsKinds,
  seed: seedShoppingList,
  onSynced: removeRedundantSpokenItems,
  voiceTarget: shoppingVoiceTarget,
};

/** A phone with Lists, whose app imports the inbox and pulls only in `runApp`. */
export class VoicePhone extends SessionPhone {
  constructor(server: MemoryServer) {
    super(server);
    this.session = new Session(this.ports, [listsModule]);
  }

  get items(): ListItem[] {
    return inOrder(readItems(this.home.records, shoppingListId(this.home.records)));
  }

  get rows(): string[] {
    return this.items.map(({ checked, quantity, text }) => [checked && '✓', quantity, text].filter(Boolean).join(' '));
  }

  /** Runs the iOS intent and returns its reply. */
  runIntent(transcript: string): Promise<string> {
    this.ports.clock.advance(STEP_MS);
    return addShoppingItem(this.ports, transcript);
  }

  async runApp(): Promise<void> {
    this.ports.clock.advance(STEP_MS);
    await this.session.syncOnce();
  }

  async typeItems(lines: string): Promise<void> {
    addLines(this.home.records, shoppingListId(this.home.records), lines);
    await this.runApp();
  }
}

export async function createVoiceCouple(server: MemoryServer): Promise<{ speaker: VoicePhone; partner: VoicePhone }> {
  const speaker = await new VoicePhone(server).create();
  const partner = await new VoicePhone(server).join(await speaker.invite());
  await speaker.runApp();
  return { speaker, partner };
}
