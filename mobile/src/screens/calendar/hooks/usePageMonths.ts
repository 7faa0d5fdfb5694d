import { startTransition, useCallback, useState } from 'react';
import { usePorts } from '../../../context/PortsContext';
import { useScreenFocusEffect } from '../../../hooks/useIsScreenFocused';
import type { PlainMonth } from '../../../utils/dates';
import { assignPage, EMPTY_PAGES, findMonthToPreload, type PageMonths } from '../rules/monthPages';

/**
 * The months to keep mounted: `visibleMonth` at once, and its neighbours while the screen is focused and idle. They
 * are added one at a time, because a tap can interrupt a transition's render but not its commit.
 */
export function usePageMonths(visibleMonth: PlainMonth): PageMonths {
  const { scheduler } = usePorts();
  const [pageMonths, setPageMonths] = useState(() => assignPage(EMPTY_PAGES, visibleMonth));
  if (!pageMonths.includes(visibleMonth)) setPageMonths(assignPage(pageMonths, visibleMonth));

  useScreenFocusEffect(
    useCallback(() => {
      const month = findMonthToPreload(pageMonths, visibleMonth);
      let isCancelled = false;
      void scheduler.waitUntilIdle().then(() => {
        if (month && !isCancelled) startTransition(() => setPageMonths((previous) => assignPage(previous, month)));
      });
      return () => (isCancelled = true);
    }, [scheduler, pageMonths, visibleMonth]),
  );

  return pageMonths;
}
