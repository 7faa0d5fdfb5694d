import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useState, type RefObject } from 'react';
import { useRouteParams } from '../hooks/useRouteParams';

const HIGHLIGHT_MS = 2000;
const SCROLL_MS = 400;
const VIEW_POSITION = 0.4;

/** Scrolls to the entry with `requestedKey`, and returns that key for `HIGHLIGHT_MS`. */
export function useListHighlight<Entry extends { key: string }>(
  listRef: RefObject<FlashListRef<Entry> | null>,
  entries: readonly Entry[],
  requestedKey: string | null | undefined,
): string | null {
  const index = requestedKey ? entries.findIndex(({ key }) => key === requestedKey) : -1;
  const key = entries[index]?.key;

  // Navigating to the same row again gives new parameters, which repeat the highlight.
  const params = useRouteParams();
  const highlightParams = params && 'highlightId' in params ? params : null;
  const highlight = useMemo(() => (key ? { key, highlightParams } : null), [key, highlightParams]);
  const [expiredHighlight, setExpiredHighlight] = useState<typeof highlight>(null);

  const scrollIntoView = useEffectEvent((precision: 'estimated' | 'measured') => {
    const list = listRef.current;
    const layout = list?.getLayout(index);
    if (!list || !layout) return;
    const { height } = list.getWindowSize();
    const top = list.getFirstItemOffset() + layout.y;
    const distance = top - list.getAbsoluteLastScrollOffset();
    if (distance >= 0 && distance + layout.height <= height) return;

    // `scrollToIndex` first renders three viewports of rows, so it only corrects an estimate that missed.
    if (precision === 'measured') void list.scrollToIndex({ index, viewPosition: VIEW_POSITION, animated: true });
    else
      list.scrollToOffset({
        offset: Math.max(top - VIEW_POSITION * height, 0),
        animated: Math.abs(distance) < 1.5 * height,
      });
  });

  useEffect(() => {
    if (!highlight) return;
    scrollIntoView('estimated');
    const timers = [
      setTimeout(() => scrollIntoView('measured'), SCROLL_MS),
      setTimeout(() => setExpiredHighlight(highlight), HIGHLIGHT_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [highlight]);

  return highlight && highlight !== expiredHighlight ? highlight.key : null;
}
