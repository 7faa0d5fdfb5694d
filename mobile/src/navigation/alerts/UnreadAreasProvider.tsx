import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';
import { useHome } from '../../context/HomeContext';
import { usePorts } from '../../context/PortsContext';
import { useMoneyFormat } from '../../hooks/useMoneyFormat';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { createAreaContext } from '../../services/household/areaContext';
import { useVisibleAreas } from '../AreasContext';
import { hasUnseenChange } from './partnerChanges';

const UPDATE_DELAY_MS = 150;

/** The ids of the visible areas that have an unseen change. */
export const UnreadAreasContext = createContext<readonly string[]>([]);

/** Updates `UPDATE_DELAY_MS` after a change, so that the frame which handles a tap only sets a timer. */
export function UnreadAreasProvider({ children }: { children: ReactNode }): ReactElement {
  const { records, replica, readState } = useHome();
  const ports = usePorts();
  const areas = useVisibleAreas();
  const money = useMoneyFormat();
  const roster = useSyncStatus((status) => status.roster);
  const [areaIds, setAreaIds] = useState<readonly string[]>([]);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isCancelled = false;

    async function updateAreaIds(): Promise<void> {
      await replica.preloadKinds(replica.kinds.filter(({ name }) => name in readState.unseenRanges.getState()));
      if (isCancelled) return;
      timer = undefined;
      const context = { ...createAreaContext(records, roster, ports), money };
      const unseenRanges = readState.unseenRanges.getState();
      const nextAreaIds = areas
        .filter(({ changeSources }) => changeSources?.some((source) => hasUnseenChange(source, unseenRanges, context)))
        .map(({ id }) => id);
      setAreaIds((previous) => (shallow(previous, nextAreaIds) ? previous : nextAreaIds));
    }

    function scheduleUpdate(): void {
      timer ??= setTimeout(() => void updateAreaIds(), UPDATE_DELAY_MS);
    }

    scheduleUpdate();
    const subscriptions = [replica.onChange(scheduleUpdate), readState.unseenRanges.subscribe(scheduleUpdate)];
    return () => {
      isCancelled = true;
      clearTimeout(timer);
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [records, replica, readState, ports, areas, money, roster]);

  return <UnreadAreasContext value={areaIds}>{children}</UnreadAreasContext>;
}
