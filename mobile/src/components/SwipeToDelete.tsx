import { useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { themedStyles } from '../theme';
import { Icon } from './Icon';
import { SwipeGuard } from './swipeGuard';

interface SwipeToDeleteProps {
  /** It should offer Undo, and a button elsewhere should do the same. */
  onDelete: () => void;
  children: ReactNode;
}

const SLOP = 12;
const DELETE_DISTANCE = 110;

/** Deletes when its row is let go far enough to the left. It never rests open, so a list can recycle it. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const offset = useSharedValue(0);
  const isSwiping = useRef(false);
  const [hasBackdrop, setHasBackdrop] = useState(false);

  // A partner's edit can hand this view to another item in mid-swipe, so the target is fixed as the swipe starts.
  const handlers = useRef({ latest: onDelete, aimedAt: onDelete });
  useLayoutEffect(() => {
    handlers.current.latest = onDelete;
  });

  const start = useCallback(() => {
    isSwiping.current = true;
    setHasBackdrop(true);
    handlers.current.aimedAt = handlers.current.latest;
  }, []);

  const finish = useCallback(
    (isFarEnough: boolean) => {
      setTimeout(() => (isSwiping.current = false));
      offset.set(isFarEnough ? 0 : withTiming(0, { duration: 160 }));
      if (isFarEnough) handlers.current.aimedAt();
    },
    [offset],
  );

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX(-SLOP)
        .failOffsetX(SLOP)
        .failOffsetY([-SLOP, SLOP])
        .onStart(() => scheduleOnRN(start))
        .onUpdate(({ translationX }) => offset.set(Math.min(translationX, 0)))
        .onEnd(({ translationX }, isReleased) => scheduleOnRN(finish, isReleased && translationX < -DELETE_DISTANCE)),
    [finish, offset, start],
  );

  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View>
      {hasBackdrop && <Backdrop offset={offset} />}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={slide}>
          <SwipeGuard value={isSwiping}>{children}</SwipeGuard>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

/** Mounted by the first swipe, because most rows are never swiped. */
function Backdrop({ offset }: { offset: SharedValue<number> }): ReactElement {
  const styles = useStyles();
  const reveal = useAnimatedStyle(() => ({ opacity: Math.min(-offset.get() / DELETE_DISTANCE, 1) }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.behind, reveal]}>
      <Icon name="trash-2" tone="onAccent" />
    </Animated.View>
  );
}

const useStyles = themedStyles(({ colors, radii, spacing }) => ({
  behind: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
}));
