import { useCallback } from 'react';
import { usePorts } from '../context/PortsContext';
import { useScreenFocusEffect } from './useIsScreenFocused';

/** Keeps the display on while the calling screen is in front. Tabs stay mounted, so mounting is not enough. */
export function useKeepAwake(): void {
  const { wakeLock } = usePorts();
  useScreenFocusEffect(useCallback(() => wakeLock.hold(), [wakeLock]));
}
