import { useCallback, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { useNavigate } from '../../../navigation/useNavigate';
import { themedStyles } from '../../../theme';
import { getMonth, getWeekStart, type PlainDate } from '../../../utils/dates';
import type { WeekLayout } from '../rules/monthLayout';
import { WeekRow } from './WeekRow';

export interface MonthGridProps {
  weeks: readonly WeekLayout[];
  today: PlainDate;
  selectedDate: PlainDate;
  onSelect: (date: PlainDate) => void;
  onMonthChange: (offset: number) => void;
}

const SWIPE_SLOP = 14;
const SWIPE_DISTANCE = 56;

export function MonthGrid({ weeks, today, selectedDate, onSelect, onMonthChange }: MonthGridProps): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const { open } = useNavigate();
  const handleAdd = useCallback((date: PlainDate) => open({ name: 'NewEventForm', params: { date } }), [open]);
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: dragOffset.get() }] }));

  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
        .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
        .onUpdate(({ translationX }) => dragOffset.set(translationX / 3))
        .onEnd(({ translationX }, isReleased) => {
          if (isReleased && Math.abs(translationX) > SWIPE_DISTANCE) {
            scheduleOnRN(onMonthChange, -Math.sign(translationX));
            // The new month slides in from the opposite side.
            dragOffset.set(-dragOffset.get());
          }
          dragOffset.set(withTiming(0, { duration: 180 }));
        }),
    [dragOffset, onMonthChange],
  );

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.weekdays}>
        {weeks[0]?.days.map(({ date }, column) => (
          <Text
            key={column}
            variant="tab"
            tone="muted"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.weekday}
          >
            {formats.formatShortWeekday(date)}
          </Text>
        ))}
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View role="radiogroup" aria-label="Day" style={dragStyle}>
          {/* Keyed by position, so that another month updates the views instead of remounting them. */}
          {weeks.map((week, index) => (
            <WeekRow
              key={index}
              week={week}
              month={getMonth(selectedDate)}
              today={today}
              selectedDate={getWeekStart(selectedDate) === week.startDate ? selectedDate : null}
              onSelect={onSelect}
              onAdd={handleAdd}
            />
          ))}
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radii, spacing }) => ({
  grid: {
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  weekdays: { flexDirection: 'row', paddingVertical: spacing.sm },
  weekday: { flex: 1 },
}));
