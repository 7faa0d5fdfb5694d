import { MAX_TEXT_LENGTH } from '../../utils/validation';
import type { Projection } from '../projections/projectionRunner';
import type { SessionPorts } from '../session/state';
import { SEEDED_AT } from '../store/kind';
import { Bookmark } from '../sync/bookmark';
import type { VoiceTarget } from './target';

/** iOS allows 1,000 phrases, and counts each of the two phrases with a parameter once for each name. */
export const MAX_ITEM_NAMES = 480;

/** Publishes what the iOS intent reads: the item names for Siri's phrases and the template of a record. */
export function createCatalogueProjection(
  { lifecycle, storage, voice }: Pick<SessionPorts, 'lifecycle' | 'storage' | 'voice'>,
  target: VoiceTarget,
): Projection {
  let publishedNames: ReadonlySet<string> = new Set();

  return {
    kinds: target.kinds,
    // `head` also advances with other kinds, so it is published again when the app leaves the foreground.
    subscribe: (onChange) => lifecycle.onChange(onChange),
    async update({ records }) {
      const bookmark = await Bookmark.open(storage);
      await voice.publishConfig({
        memberId: records.memberId,
        // A restored server may have readmitted a former partner. It rejects this `head`, so the item stays local.
        head: bookmark.current.head,
        kind: target.itemKind.name,
        version: target.itemKind.version,
        updatedAt: SEEDED_AT,
        ...target.getNextPosition(records),
        maxTextLength: MAX_TEXT_LENGTH,
        isListHidden: target.isHidden(records),
      });

      // iOS rebuilds its phrase index on each publication, so a change of order alone is not published.
      const names = target.listItemNames(records, MAX_ITEM_NAMES);
      if (names.length === publishedNames.size && names.every((name) => publishedNames.has(name))) return;
      await voice.publishItemNames(names);
      publishedNames = new Set(names);
    },
  };
}
