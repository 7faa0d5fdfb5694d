import { useQuery } from '@tanstack/react-query';
import { useCallback, useSyncExternalStore } from 'react';
import { usePorts } from '../../../context/PortsContext';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import { fetchEntities } from '../../../services/smartHome/connection';
import { getErrorCode, getRejection } from '../../../services/smartHome/errors';
import type { SmartHomeConfig } from '../../../services/smartHome/store';
import { ENTITIES_QUERY_KEY, getCachedEntities, type PollResult } from './entityCache';

const POLL_INTERVAL_MS = 5000;

/** Polls while the calling screen is visible and no rejection is stored. Undefined until the first poll ends. */
export function useEntityPolling({ rejection }: SmartHomeConfig): PollResult | undefined {
  const ports = usePorts();
  const { lifecycle } = ports;
  const isFocused = useIsScreenFocused();
  const subscribe = useCallback((listener: () => void) => lifecycle.onChange(listener), [lifecycle]);
  const isAppActive = useSyncExternalStore(subscribe, () => lifecycle.presence() === 'active');

  return useQuery({
    queryKey: ENTITIES_QUERY_KEY,
    enabled: isFocused && isAppActive && rejection === null,
    refetchInterval: POLL_INTERVAL_MS,
    async queryFn({ client }): Promise<PollResult> {
      try {
        return { entities: await fetchEntities(ports), errorCode: null };
      } catch (error) {
        // A rejection is reported by the configuration, which outlives this cache.
        const errorCode = getRejection(error) ? null : (getErrorCode(error) ?? 'unreachable');
        return { entities: getCachedEntities(client), errorCode };
      }
    },
  }).data;
}
