import { useEffect, useState } from 'react';
import type { ListItem } from '../kinds';
import { holdTicks } from '../rules/sections';

const PAUSE_MS = 1500;

interface SettledItems {
  /** The same array for as long as no row has to move. */
  settled: readonly ListItem[];
  settleNow: () => void;
}

/** The items as they are laid out. A tick moves its row only after a pause, so the next tap hits what it aimed at. */
export function useSettledItems(items: readonly ListItem[]): SettledItems {
  const [placed, setPlaced] = useState<readonly ListItem[] | null>(items);
  const settled = holdTicks(placed ?? items, items);
  if (settled !== placed) setPlaced(settled);

  useEffect(() => {
    const timer = setTimeout(() => setPlaced(items), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [items]);

  return { settled, settleNow: () => setPlaced(null) };
}
