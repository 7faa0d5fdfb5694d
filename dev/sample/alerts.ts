import { listItemKind } from '@twofold/mobile/src/screens/lists/kinds';
import { mealSlotKind } from '@twofold/mobile/src/screens/meals/kinds';
import { wateringLogKind } from '@twofold/mobile/src/screens/plants/kinds';
import type { Sample } from './sample';

const UNSEEN_KIND_NAMES = [listItemKind.name, mealSlotKind.name, wateringLogKind.name];

/** Leaves about one day's worth of changes unread. It must follow the other samples. */
export const alertsSample: Sample = {
  kinds: [],
  fill({ owner, partner }) {
    for (const { readState, replica } of [owner, partner]) {
      readState.markSeen(replica.kinds.map(({ name }) => name).filter((name) => !UNSEEN_KIND_NAMES.includes(name)));
    }
  },
};
