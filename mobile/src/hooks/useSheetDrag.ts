import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

interface SheetDrag {
  gesture: PanGesture;
  placement: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** Slides the sheet away, then calls `onClose`. */
  dismiss: () => void;
}

const OPENING_SHARE = 0.74;
const EXPANDED_SHARE = 0.94;
const DISMISS_DISTANCE = 100;
/** How far ahead a flick is taken to carry. */
const FLICK_SECONDS = 0.1;
/** An upper bound on the time from `onClose` until the sheet unmounts. */
const UNMOUNT_MS = 150;
const MOTION = { duration: 220, easing: Easing.out(Easing.cubic) };

export function useSheetDrag(onClose: () => unknown): SheetDrag {
  const windowHeight = useSafeAreaFrame().height;
  // Points below the resting place. Above it the sheet grows instead of moving.
  const position = useSharedValue(windowHeight * OPENING_SHARE);
  const expanded = windowHeight * (OPENING_SHARE - EXPANDED_SHARE);
  useEffect(() => position.set(withTiming(0, MOTION)), [position]);

  const closeOrReturn = (): void => {
    void Promise.resolve(onClose()).then(() => position.set(withDelay(UNMOUNT_MS, withTiming(0, MOTION))));
  };

  const dismiss = (): void => {
    position.set(
      withTiming(windowHeight * OPENING_SHARE, { duration: 160 }, (isFinished) => {
        if (isFinished) scheduleOnRN(closeOrReturn);
      }),
    );
  };

  const gesture = Gesture.Pan()
    .activeOffsetY([-8, 8])
    .onChange(({ changeY }) => position.set(Math.max(position.get() + changeY, expanded)))
    .onEnd(({ velocityY }) => {
      const aim = position.get() + velocityY * FLICK_SECONDS;
      if (aim > DISMISS_DISTANCE) scheduleOnRN(dismiss);
      else position.set(withTiming(aim < expanded / 2 ? expanded : 0, MOTION));
    });

  const placement = useAnimatedStyle<ViewStyle>(() => ({
    maxHeight: windowHeight * OPENING_SHARE - Math.min(position.get(), 0),
    transform: [{ translateY: Math.max(position.get(), 0) }],
  }));

  return { gesture, placement, dismiss };
}
