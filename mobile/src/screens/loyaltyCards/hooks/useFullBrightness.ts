import { useEffect } from 'react';
import { usePorts } from '../../../context/PortsContext';
import { useIsScreenFocused } from '../../../hooks/useIsScreenFocused';
import type { Presence } from '../../../services/ports/lifecycle';

/** Holds the display at full brightness while the calling screen is focused and the app is active. */
export function useFullBrightness(): void {
  const { brightness, lifecycle } = usePorts();
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    if (!isFocused) return;
    // Restores on `inactive` already: by `background`, iOS may no longer apply the change.
    const applyPresence = (presence: Presence): void =>
      presence === 'active' ? brightness.maximize() : brightness.restore();

    applyPresence(lifecycle.presence());
    const unsubscribe = lifecycle.onChange(applyPresence);
    return () => {
      unsubscribe();
      brightness.restore();
    };
  }, [brightness, lifecycle, isFocused]);
}
