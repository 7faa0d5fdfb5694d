import { useEffect, useMemo, useState } from 'react';
import type { ListItem } from '../kinds';
import { holdTicks } from '../rules/sections';

const PAUSE_MS = 1500;

/**
 * The items as they are laid out: the same array until a row has to move. A tick moves its row only after `PAUSE_MS`
 * or a change of `resetKey`, so that the next tap hits its intended row.
 */
export function useSettledItems(items: readonly ListItem[], resetKey: unknown): readonly ListItem[] {
  const [placed, setPlaced] = useState({ items, resetKey });
  const isReset = resetKey !== placed.resetKey;
  const settled = useMemo(() => (isReset ? items : holdTicks(placed.items, items)), [isReset, placed.items, items]);
  if (isReset || settled !== placed.items) setPlaced({ items: settled, resetKey });

  useEffect(() => {
    const timer = setTimeout(() => setPlaced({ items, resetKey }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [items, resetKey]);

  return settled;
}
