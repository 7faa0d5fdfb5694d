import { createContext, startTransition, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useHome } from '../context/HomeContext';
import { useVisibleAreas } from './AreasContext';

/** Lets the previous area finish its deferred rendering. */
const STEP_INTERVAL_MS = 200;
/** A commit cannot be interrupted, so no area starts within this time of launch or of a touch. */
const MIN_IDLE_MS = 1500;

/** The ids of the areas that mount without having been opened. */
export const PreloadedAreasContext = createContext<readonly string[]>([]);

/** Preloads the visible areas one at a time while the user is idle, so that opening one only has to show it. */
export function AreaPreloader({ children }: { children: ReactNode }): ReactElement {
  const { replica } = useHome();
  const [areaIds, setAreaIds] = useState<readonly string[]>([]);
  const nextArea = useVisibleAreas().find(({ id }) => !areaIds.includes(id));
  const idleMs = useRef(0);

  useEffect(() => {
    if (!nextArea) return;
    const mountArea = (): void => startTransition(() => setAreaIds((previous) => [...previous, nextArea.id]));
    const timer = setInterval(() => {
      idleMs.current += STEP_INTERVAL_MS;
      if (idleMs.current < MIN_IDLE_MS || Keyboard.isVisible()) return;
      clearInterval(timer);
      void replica.preloadKinds(nextArea.kinds).then(mountArea);
    }, STEP_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [replica, nextArea]);

  // Observes every touch without claiming it.
  function handleTouchCapture(): boolean {
    idleMs.current = 0;
    return false;
  }

  return (
    <View
      style={styles.fill}
      onStartShouldSetResponderCapture={handleTouchCapture}
      onMoveShouldSetResponderCapture={handleTouchCapture}
    >
      <PreloadedAreasContext value={areaIds}>{children}</PreloadedAreasContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
