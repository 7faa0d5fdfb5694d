import { use, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { themedStyles } from '../theme';
import { Icon } from './Icon';
import { DELETE_DISTANCE, SwipeTargetContext } from './SwipeArea';

declare module 'react-native' {
  interface ViewStyle {
    /** Only a browser reads it. */
    touchAction?: string;
  }
}

interface SwipeToDeleteProps {
  /** It should offer Undo, and a button elsewhere should do the same. */
  onDelete: () => void;
  children: ReactNode;
}

/**
 * Deletes when its row is released far enough to the left. It never rests open, so a list can recycle it.
 * Its list must be inside a `SwipeArea`.
 */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactElement {
  const styles = useStyles();
  const setTouchedTarget = use(SwipeTargetContext);
  const [offset, setOffset] = useState<SharedValue<number> | null>(null);
  if (!setTouchedTarget) throw new Error('SwipeToDelete must be inside a SwipeArea');

  // A partner's edit can recycle this view for another item during the swipe, so `onDelete` is fixed by the touch.
  const handleTouchStart = (): boolean => {
    setTouchedTarget({ onDelete, onOffsetChange: setOffset });
    return false;
  };

  return (
    <View style={styles.row} onStartShouldSetResponderCapture={handleTouchStart}>
      {children}
      {offset && <SlidingCopy offset={offset}>{children}</SlidingCopy>}
    </View>
  );
}

/** Covers the row during a swipe. So a row at rest needs no animated view, and the touched view stays mounted. */
function SlidingCopy({ offset, children }: { offset: SharedValue<number>; children: ReactNode }): ReactElement {
  const styles = useStyles();
  const reveal = useAnimatedStyle(() => ({ opacity: Math.min(-offset.get() / DELETE_DISTANCE, 1) }));
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.cover]}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, reveal]}>
        <Icon name="trash-2" tone="onAccent" />
      </Animated.View>
      <Animated.View style={slide}>{children}</Animated.View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radii, spacing }) => ({
  // A scroll view does not pass on the `touchAction` of the area around it.
  row: { touchAction: 'pan-y' },
  cover: { backgroundColor: colors.page, pointerEvents: 'none' },
  backdrop: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.danger,
  },
}));
