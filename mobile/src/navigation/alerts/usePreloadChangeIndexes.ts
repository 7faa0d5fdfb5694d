import { useEffect } from 'react';
import { useHome } from '../../context/HomeContext';
import { usePorts } from '../../context/PortsContext';
import type { Area } from '../area';

/** Builds the indexes of the area's `changeSources`, one per idle step, so that opening Alerts only reads them. */
export function usePreloadChangeIndexes({ changeSources }: Area): void {
  const { records, replica } = useHome();
  const { scheduler } = usePorts();

  useEffect(() => {
    let isCancelled = false;

    async function preloadIndexes(): Promise<void> {
      for (const { index } of changeSources ?? []) {
        await replica.preloadKinds([index.kind]);
        await scheduler.waitUntilIdle();
        if (isCancelled) return;
        records.listKeys(index);
      }
    }

    // If a page is damaged, the sheet's own read throws.
    preloadIndexes().catch(() => undefined);
    return () => {
      isCancelled = true;
    };
  }, [changeSources, records, replica, scheduler]);
}
