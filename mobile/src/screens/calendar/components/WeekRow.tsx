import { memo, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { themedStyles } from '../../../theme';
import { getMonth, type PlainDate, type PlainMonth } from '../../../utils/dates';
import { MAX_LANES, type WeekLayout } from '../rules/monthLayout';
import { DayCell, type DayCellProps } from './DayCell';
import { COMPACT_LANE_HEIGHT, DAY_NUMBER_HEIGHT, EntryBars, LANE_HEIGHT } from './EntryBars';

export interface WeekRowProps extends Pick<DayCellProps, 'isFocusable' | 'onSelect' | 'onAdd'> {
  week: WeekLayout;
  month: PlainMonth;
  today: PlainDate;
  /** Null if it is in another week, so that a selection re-renders at most two rows. */
  selectedDate: PlainDate | null;
}

/** Below this window height, titled bars would push the selected day's list off the screen. */
const COMPACT_WINDOW_HEIGHT = 740;

export const WeekRow = memo(function WeekRow({
  week,
  month,
  today,
  selectedDate,
  ...cellProps
}: WeekRowProps): ReactElement {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const hasOverflow = week.days.some(({ overflowCount }) => overflowCount > 0);
  const laneCount = Math.max(1, ...week.bars.map(({ lane }) => lane + 1)) + (hasOverflow ? 1 : 0);
  const lanesHeight = isCompact ? MAX_LANES * COMPACT_LANE_HEIGHT : laneCount * LANE_HEIGHT;

  return (
    <View style={[styles.week, { height: DAY_NUMBER_HEIGHT + lanesHeight + 3 }]}>
      {week.days.map(({ date, entryCount, overflowCount }, column) => (
        <DayCell
          key={column}
          {...cellProps}
          date={date}
          entryCount={entryCount}
          overflowCount={isCompact ? 0 : overflowCount}
          isToday={date === today}
          isSelected={date === selectedDate}
          isInMonth={getMonth(date) === month}
        />
      ))}
      <EntryBars bars={week.bars} isCompact={isCompact} />
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  week: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line },
}));
