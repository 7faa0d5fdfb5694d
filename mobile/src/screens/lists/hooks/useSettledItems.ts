import { useEffect, useMemo, useState } from 'react';
import type { ListItem } from '../kinds';
import { holdTicks } from '../rules/sections';

const PAUSE_MS = 1500;

/**
 * The items as they are laid out: the same array until a row has to move. A tick moves its row only after `PAUSE_MS`
 * or a change of `resetKey`, so that the next tap hits its intended row.
 */
export function useSettledItems(items: readonly ListItem[], resetKey: unknown): readonly ListItem[] {
  const [layout, setLayout] = useState({ items, resetKey });
  const isReset = resetKey !== layout.resetKey;
  const settled = useMemo(() => (isReset ? items : holdTicks(layout.items, items)), [isReset, layout.items, items]);
  if (isReset || settled !== layout.items) setLayout({ items: settled, resetKey });

  useEffect(() => {
    if (settled === items) return;
    const timer = setTimeout(() => setLayout({ items, resetKey }), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [items, settled, resetKey]);

  return settled;
}
