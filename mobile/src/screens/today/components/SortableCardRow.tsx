import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Toggle } from '../../../components/Toggle';
import { themedStyles } from '../../../theme';
import type { AvailableCard } from '../hooks/useDashboardLayout';

export interface DragState {
  fromIndex: number;
  toIndex: number;
  translationY: number;
  rowHeight: number;
}

interface SortableCardRowProps {
  card: AvailableCard;
  index: number;
  rowCount: number;
  /** Shared by all rows. Null while none is dragged. */
  drag: SharedValue<DragState | null>;
  onMove: (toIndex: number) => void;
  onVisibilityChange: (isVisible: boolean) => void;
}

const SHIFT_DURATION_MS = 140;

export function SortableCardRow({
  card: { area, isVisible },
  index,
  rowCount,
  drag,
  onMove,
  onVisibilityChange,
}: SortableCardRowProps): ReactElement {
  const styles = useStyles();
  const height = useSharedValue(1);

  function handleDrop(toIndex: number): void {
    onMove(toIndex);
    drag.set(null);
  }

  const pan = Gesture.Pan()
    // Activates before the enclosing scroll view does.
    .minDistance(2)
    .onUpdate(({ translationY }) => {
      const rowHeight = height.get();
      const toIndex = clamp(index + Math.round(translationY / rowHeight), 0, rowCount - 1);
      drag.set({ fromIndex: index, toIndex, translationY, rowHeight });
    })
    .onEnd((_event, isReleased) => scheduleOnRN(handleDrop, isReleased ? (drag.get()?.toIndex ?? index) : index));

  const dragStyle = useAnimatedStyle(() => {
    const state = drag.get();
    if (!state) return { zIndex: 0, transform: [{ translateY: 0 }] };
    if (state.fromIndex === index) return { zIndex: 1, transform: [{ translateY: state.translationY }] };
    const isDisplaced =
      index >= Math.min(state.fromIndex, state.toIndex) && index <= Math.max(state.fromIndex, state.toIndex);
    const offset = isDisplaced ? Math.sign(state.fromIndex - index) * state.rowHeight : 0;
    return { zIndex: 0, transform: [{ translateY: withTiming(offset, { duration: SHIFT_DURATION_MS }) }] };
  });

  return (
    <Animated.View
      style={[styles.row, dragStyle]}
      onLayout={({ nativeEvent }) => height.set(nativeEvent.layout.height)}
    >
      <Row
        title={area.title}
        tone={isVisible ? 'text' : 'muted'}
        leading={
          <GestureDetector gesture={pan}>
            <View collapsable={false} style={styles.handle}>
              <Icon name="menu" size={18} tone="muted" />
            </View>
          </GestureDetector>
        }
        trailing={
          <View style={styles.controls}>
            <IconButton
              icon="chevron-up"
              label={`Move ${area.title} up`}
              disabled={index === 0}
              onPress={() => onMove(index - 1)}
            />
            <IconButton
              icon="chevron-down"
              label={`Move ${area.title} down`}
              disabled={index === rowCount - 1}
              onPress={() => onMove(index + 1)}
            />
            <Toggle label={`Show ${area.title}`} value={isVisible} onChange={onVisibilityChange} />
          </View>
        }
      />
    </Animated.View>
  );
}

const useStyles = themedStyles(({ sizes, spacing }) => ({
  // Padding rather than a gap, so that the measured height is the distance between rows.
  row: { paddingBottom: spacing.sm },
  handle: {
    width: sizes.target,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -spacing.lg,
    marginRight: -spacing.md,
  },
  controls: { flexDirection: 'row', alignItems: 'center' },
}));
