import { useEffect } from 'react';
import { usePorts } from '../context/PortsContext';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Keeps the display on while the calling screen is in front. Tabs stay mounted, so mounting is not enough. */
export function useKeepAwake(): void {
  const { wakeLock } = usePorts();
  const isFocused = useIsScreenFocused();
  useEffect(() => (isFocused ? wakeLock.hold() : undefined), [isFocused, wakeLock]);
}
