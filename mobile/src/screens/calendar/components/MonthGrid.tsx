import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { themedStyles } from '../../../theme';
import { getWeekStart, listDates, type PlainDate } from '../../../utils/dates';
import type { MonthEntriesGetter } from '../hooks/useCalendarEntries';
import { MonthPager } from './MonthPager';
import { WeeksPage } from './WeeksPage';

interface MonthGridProps {
  today: PlainDate;
  getEntries: MonthEntriesGetter;
  onMonthChange: (offset: number) => void;
}

const SWIPE_SLOP = 14;
const SWIPE_DISTANCE = 56;

export function MonthGrid({ today, getEntries, onMonthChange }: MonthGridProps): ReactElement {
  const styles = useStyles();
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
      <WeekdayNames today={today} />
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View role="radiogroup" aria-label="Day" style={dragStyle}>
          <MonthPager Page={WeeksPage} getEntries={getEntries} hiddenAs="offscreen" />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const WeekdayNames = memo(function WeekdayNames({ today }: { today: PlainDate }): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  return (
    <View aria-hidden style={styles.weekdays}>
      {listDates(getWeekStart(today), 7).map((date, column) => (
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
  );
});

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
