import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormats } from '../../../hooks/useFormats';
import { usePeople } from '../../../hooks/usePeople';
import { themedStyles } from '../../../theme';
import { getDayOfMonth, getMonth, type PlainDate, type PlainMonth } from '../../../utils/dates';
import { counted } from '../../../utils/text';
import { MAX_LANES, type DayLayout, type WeekLayout } from '../rules/monthLayout';
import { COMPACT_LANE_HEIGHT, DAY_NUMBER_HEIGHT, EntryBar, LANE_HEIGHT } from './EntryBar';

interface WeekRowProps {
  week: WeekLayout;
  month: PlainMonth;
  today: PlainDate;
  /** Null if it is in another week, so that a selection re-renders at most two rows. */
  selectedDate: PlainDate | null;
  onSelect: (date: PlainDate) => void;
  onAdd: (date: PlainDate) => void;
}

/** Below this window height, titled bars would push the selected day's list off the screen. */
const COMPACT_WINDOW_HEIGHT = 740;

export const WeekRow = memo(function WeekRow({
  week,
  month,
  today,
  selectedDate,
  onSelect,
  onAdd,
}: WeekRowProps): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const people = usePeople();
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const hasOverflow = week.days.some(({ overflowCount }) => overflowCount > 0);
  const laneCount = Math.max(1, ...week.bars.map(({ lane }) => lane + 1)) + (hasOverflow ? 1 : 0);
  const lanesHeight = isCompact ? MAX_LANES * COMPACT_LANE_HEIGHT : laneCount * LANE_HEIGHT;

  function renderDay({ date, entryCount, overflowCount }: DayLayout, column: number): ReactElement {
    const isToday = date === today;
    const isSelected = date === selectedDate;
    const isInMonth = getMonth(date) === month;
    const tone = isInMonth ? 'text' : 'muted';
    const label = [
      formats.longDay(date),
      isToday && 'today',
      entryCount > 0 && counted(entryCount, 'entry', 'entries'),
    ];
    const hasMarker = isSelected || isToday;
    const dayNumber = (
      <Text
        variant={isInMonth ? 'label' : 'caption'}
        tone={isToday ? 'onAccent' : tone}
        maxFontSizeMultiplier={1.2}
        style={!hasMarker && styles.plainNumber}
      >
        {getDayOfMonth(date)}
      </Text>
    );
    return (
      <Touchable
        key={column}
        role="radio"
        aria-label={label.filter(Boolean).join(', ')}
        aria-checked={isSelected}
        onPress={() => onSelect(date)}
        onLongPress={() => onAdd(date)}
        style={[styles.day, isSelected && styles.selectedDay]}
      >
        {hasMarker ? (
          <View style={[styles.marker, isSelected && styles.selectedMarker, isToday && styles.todayMarker]}>
            {dayNumber}
          </View>
        ) : (
          dayNumber
        )}
        {overflowCount > 0 && !isCompact && (
          <Text variant="micro" tone="muted" allowFontScaling={false}>
            +{overflowCount}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View style={[styles.week, { height: DAY_NUMBER_HEIGHT + lanesHeight + 3 }]}>
      {week.days.map(renderDay)}
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.bars]}>
        {week.bars.map((bar, index) => (
          <EntryBar key={index} bar={bar} people={people} isCompact={isCompact} />
        ))}
      </View>
    </View>
  );
});

const useStyles = themedStyles(({ colors, radii }) => ({
  week: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line },
  day: { flex: 1, alignItems: 'center', justifyContent: 'space-between', paddingVertical: 2 },
  selectedDay: { backgroundColor: colors.tint },
  plainNumber: { paddingVertical: 3 },
  marker: {
    minWidth: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  selectedMarker: { borderWidth: 1.5, borderColor: colors.accent },
  todayMarker: { backgroundColor: colors.accent },
  bars: { pointerEvents: 'none' },
}));
