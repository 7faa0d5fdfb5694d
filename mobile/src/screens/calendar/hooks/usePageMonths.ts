import { startTransition, useCallback, useState } from 'react';
import { usePorts } from '../../../context/PortsContext';
import { useScreenFocusEffect } from '../../../hooks/useIsScreenFocused';
import type { PlainMonth } from '../../../utils/dates';
import { listReachableMonths, updatePageMonths, type PageMonths } from '../rules/monthPages';

/**
 * The months to keep mounted: `visibleMonth` at once, and those that one tap can show while the screen is focused and
 * idle. They are added one at a time, because a tap can interrupt a transition's render but not its commit.
 */
export function usePageMonths(visibleMonth: PlainMonth, currentMonth: PlainMonth): PageMonths {
  const { scheduler } = usePorts();
  const [pageMonths, setPageMonths] = useState<PageMonths>([visibleMonth]);
  if (!pageMonths.includes(visibleMonth)) {
    setPageMonths(updatePageMonths(pageMonths, listReachableMonths(visibleMonth, currentMonth)));
  }

  useScreenFocusEffect(
    useCallback(() => {
      const nextPageMonths = updatePageMonths(pageMonths, listReachableMonths(visibleMonth, currentMonth));
      let isCancelled = false;
      void scheduler.waitUntilIdle().then(() => {
        if (!isCancelled && nextPageMonths !== pageMonths) startTransition(() => setPageMonths(nextPageMonths));
      });
      return () => (isCancelled = true);
    }, [scheduler, pageMonths, visibleMonth, currentMonth]),
  );

  return pageMonths;
}
