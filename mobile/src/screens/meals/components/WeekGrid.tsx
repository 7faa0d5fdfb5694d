import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Columns } from '../../../components/Columns';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { useRecordsWhere } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { themedStyles } from '../../../theme';
import { getDayOfMonth, getWeekStart, listDates, type PlainDate } from '../../../utils/dates';
import { mealsByWeek, SLOTS, type MealSlot, type SlotPosition } from '../kinds';
import { isSamePosition } from '../rules/slots';
import { EmptySlotCell, MealCell } from './SlotCells';

interface WeekGridProps {
  weekStart: PlainDate;
  onSelect: (position: SlotPosition, meal: MealSlot | undefined) => void;
}

/** Monday to Sunday, with a lunch and a dinner slot for each day. */
export function WeekGrid({ weekStart, onSelect }: WeekGridProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {listDates(weekStart, 7).map((date, weekdayIndex) => (
        <DayRow key={weekdayIndex} date={date} onSelect={onSelect} />
      ))}
    </View>
  );
}

interface DayRowProps extends Pick<WeekGridProps, 'onSelect'> {
  date: PlainDate;
  highlightId?: string;
}

export function DayRow({ date, highlightId, onSelect }: DayRowProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const meals = useRecordsWhere(mealsByWeek, getWeekStart(date));

  function renderCell(position: SlotPosition): ReactElement {
    const meal = meals.find((candidate) => isSamePosition(candidate, position));
    const handlePress = (): void => onSelect(position, meal);
    return meal ? (
      <MealCell key={position.slot} meal={meal} isHighlighted={meal.id === highlightId} onPress={handlePress} />
    ) : (
      <EmptySlotCell key={position.slot} position={position} onPress={handlePress} />
    );
  }

  return (
    <View style={styles.row}>
      <DayLabel date={date} isToday={date === today} />
      <View style={styles.cells}>
        <Columns>{SLOTS.map((slot) => renderCell({ date, slot }))}</Columns>
      </View>
    </View>
  );
}

/** Hidden from screen readers, because each cell's label names its day. */
function DayLabel({ date, isToday }: { date: PlainDate; isToday: boolean }): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  return (
    <View aria-hidden style={[styles.day, isToday && styles.today]}>
      <Text variant="tab" tone={isToday ? 'onAccent' : 'muted'} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {formats.formatShortWeekday(date)}
      </Text>
      <Text variant="heading" tone={isToday ? 'onAccent' : 'text'} maxFontSizeMultiplier={1.3}>
        {getDayOfMonth(date)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  day: { width: sizes.target, alignItems: 'center', justifyContent: 'center', borderRadius: radii.card },
  today: { backgroundColor: colors.accent },
  cells: { flex: 1 },
}));
