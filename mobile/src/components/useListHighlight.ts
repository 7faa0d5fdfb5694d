import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type RefObject } from 'react';
import { useRouteParams } from '../hooks/useRouteParams';

const HIGHLIGHT_MS = 2000;
const SCROLL_MS = 400;
const VIEW_POSITION = 0.4;

interface ListHighlight {
  /** `requestedKey` for `HIGHLIGHT_MS`, then null. */
  highlightedKey: string | null;
  /** Call it after each layout of the list. Measuring rows can move the entry far from its estimated position. */
  correctScroll: () => void;
}

/** Scrolls to the entry with `requestedKey`, and highlights it. */
export function useListHighlight<Entry extends { key: string }>(
  listRef: RefObject<FlashListRef<Entry> | null>,
  entries: readonly Entry[],
  requestedKey: string | null | undefined,
): ListHighlight {
  const index = requestedKey ? entries.findIndex(({ key }) => key === requestedKey) : -1;
  const key = entries[index]?.key;

  // Navigating to the same row again gives new parameters, which repeat the highlight.
  const params = useRouteParams();
  const highlightParams = params && 'highlightId' in params ? params : null;
  const highlight = useMemo(() => (key ? { key, highlightParams } : null), [key, highlightParams]);
  const [expiredHighlight, setExpiredHighlight] = useState<typeof highlight>(null);

  /** The `y` of the entry that the current scroll was computed from. Null while there is no such scroll. */
  const estimatedY = useRef<number | null>(null);

  function scrollIntoView(precision: 'estimated' | 'measured'): void {
    const list = listRef.current;
    const layout = list?.getLayout(index);
    if (!list || !layout) return;
    const { height } = list.getWindowSize();
    const top = list.getFirstItemOffset() + layout.y;
    const distance = top - list.getAbsoluteLastScrollOffset();
    if (distance >= 0 && distance + layout.height <= height) return;

    // `scrollToIndex` first renders three viewports of rows, so it only corrects an estimate that missed.
    if (precision === 'measured')
      return void list.scrollToIndex({ index, viewPosition: VIEW_POSITION, animated: true });
    estimatedY.current = layout.y;
    list.scrollToOffset({
      offset: Math.max(top - VIEW_POSITION * height, 0),
      animated: Math.abs(distance) < 1.5 * height,
    });
  }

  function correctScroll(): void {
    if (estimatedY.current === null || estimatedY.current === listRef.current?.getLayout(index)?.y) return;
    scrollIntoView('estimated');
  }

  const startScroll = useEffectEvent(() => scrollIntoView('estimated'));
  const finishScroll = useEffectEvent(() => {
    estimatedY.current = null;
    scrollIntoView('measured');
  });

  useEffect(() => {
    if (!highlight) return;
    startScroll();
    const timers = [
      setTimeout(() => finishScroll(), SCROLL_MS),
      setTimeout(() => setExpiredHighlight(highlight), HIGHLIGHT_MS),
    ];
    return () => {
      timers.forEach(clearTimeout);
      estimatedY.current = null;
    };
  }, [highlight]);

  return { highlightedKey: highlight && highlight !== expiredHighlight ? highlight.key : null, correctScroll };
}
