import type { Kind } from '../store/kind';
import type { Records } from '../store/records';

export interface SpokenItem {
  id: string;
  /** The transcript, including any quantity. */
  text: string;
  createdAt: string;
}

/** The list that receives spoken items. An area provides it, because services do not import areas. */
export interface VoiceTarget {
  itemKind: Kind;
  /** The kinds that `isHidden`, `getNextPosition` and `listItemNames` read. */
  kinds: readonly Kind[];
  /** Whether the list's area is hidden in Settings. */
  isHidden(records: Records): boolean;
  getNextPosition(records: Records): { listId: string; order: number };
  /** At most `limit` distinct names. */
  listItemNames(records: Records, limit: number): string[];
  /** Must create at most one record for `item.id`, and must not override a member's edit of it. */
  addItem(records: Records, item: SpokenItem): void;
}
