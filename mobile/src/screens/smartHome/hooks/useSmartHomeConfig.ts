import { useQuery } from '@tanstack/react-query';
import { usePorts } from '../../../context/PortsContext';
import { useValueInFront } from '../../../hooks/useValueInFront';
import { getSmartHomeStore, type SmartHomeConfig } from '../../../services/smartHome/store';

interface ConfigState {
  /** Undefined until it has loaded, and null if not connected. */
  config: SmartHomeConfig | null | undefined;
  hasLoadFailed: boolean;
  reload: () => Promise<unknown>;
}

export function useSmartHomeConfig(): ConfigState {
  const store = getSmartHomeStore(usePorts());
  const config = useValueInFront(store.subscribe, store.getConfig);
  const { isError, refetch } = useQuery({
    queryKey: ['smartHome', 'config'],
    queryFn: () => store.load(),
    enabled: config === undefined,
  });
  return { config, hasLoadFailed: isError, reload: refetch };
}
