import { createContext, useCallback, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SwipeGuard } from './swipeGuard';

export interface SwipeTarget {
  onDelete: () => void;
  /** Receives the horizontal offset when the swipe starts, and null when the row is at rest again. */
  onOffsetChange: (offset: SharedValue<number> | null) => void;
}

/** A row calls this function when it is touched, which makes it the target of a swipe. */
export const SwipeTargetContext = createContext<((target: SwipeTarget) => void) | null>(null);

export const DELETE_DISTANCE = 110;
const SLOP = 12;
const RETURN_ANIMATION = { duration: 160 };

/** One pan gesture for every `SwipeToDelete` inside, so that a row mounts no gesture and no shared value. */
export function SwipeArea({ children }: { children: ReactNode }): ReactElement {
  const offset = useSharedValue(0);
  const latestGestureId = useSharedValue(0);
  const isSwiping = useRef(false);
  const touchedTarget = useRef<SwipeTarget | null>(null);
  const swipedTarget = useRef<SwipeTarget | null>(null);

  const setTouchedTarget = useCallback((target: SwipeTarget | null) => {
    touchedTarget.current = target;
  }, []);

  const releaseTarget = useCallback(() => {
    swipedTarget.current?.onOffsetChange(null);
    swipedTarget.current = null;
  }, []);

  const startSwipe = useCallback(
    (gestureId: number) => {
      releaseTarget();
      isSwiping.current = true;
      // A busy JavaScript thread receives touch events in a batch, so `touchedTarget` can belong to a later gesture.
      if (gestureId !== latestGestureId.get()) return;
      swipedTarget.current = touchedTarget.current;
      swipedTarget.current?.onOffsetChange(offset);
    },
    [latestGestureId, offset, releaseTarget],
  );

  const finishSwipe = useCallback(
    (isFarEnough: boolean) => {
      setTimeout(() => (isSwiping.current = false));
      if (isFarEnough) {
        swipedTarget.current?.onDelete();
        releaseTarget();
      } else {
        offset.set(
          withTiming(0, RETURN_ANIMATION, (isFinished) => {
            if (isFinished) scheduleOnRN(releaseTarget);
          }),
        );
      }
    },
    [offset, releaseTarget],
  );

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(-SLOP)
        .failOffsetX(SLOP)
        .failOffsetY([-SLOP, SLOP])
        .onBegin(() => latestGestureId.set(latestGestureId.get() + 1))
        .onStart(() => {
          offset.set(0);
          scheduleOnRN(startSwipe, latestGestureId.get());
        })
        .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
        .onEnd(({ translationX }, isReleased) =>
          scheduleOnRN(finishSwipe, isReleased && translationX < -DELETE_DISTANCE),
        )
        // While another finger rests outside the area, a touch starts the gesture without reaching a capture handler.
        .onFinalize(() => scheduleOnRN(setTouchedTarget, null)),
    [finishSwipe, latestGestureId, offset, setTouchedTarget, startSwipe],
  );

  // Capturing reaches this view before a row, so a touch outside every row leaves no target.
  function clearTouchedTarget(): boolean {
    setTouchedTarget(null);
    return false;
  }

  return (
    <SwipeTargetContext value={setTouchedTarget}>
      <SwipeGuard value={isSwiping}>
        <GestureDetector gesture={pan} touchAction="pan-y">
          <View style={styles.fill} onStartShouldSetResponderCapture={clearTouchedTarget}>
            {children}
          </View>
        </GestureDetector>
      </SwipeGuard>
    </SwipeTargetContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
