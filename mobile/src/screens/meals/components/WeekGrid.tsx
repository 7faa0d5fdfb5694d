import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useToday } from '../../../hooks/useToday';
import { themedStyles } from '../../../theme';
import { getDayOfMonth, listDates, type PlainDate } from '../../../utils/dates';
import { useWeekMeals, type ResolvedMeal } from '../hooks/useWeekMeals';
import { SLOTS, type MealSlot, type SlotPosition } from '../kinds';
import { isSamePosition } from '../rules/slots';
import { SlotCell } from './SlotCell';

interface WeekGridProps {
  weekStart: PlainDate;
  onSelect: (position: SlotPosition, meal: MealSlot | undefined) => void;
}

/** Monday to Sunday, with a lunch and a dinner slot for each day. */
export function WeekGrid({ weekStart, onSelect }: WeekGridProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const meals = useWeekMeals(weekStart);
  return (
    <View style={styles.grid}>
      {listDates(weekStart, 7).map((date, weekdayIndex) => (
        <DayRow key={weekdayIndex} date={date} isToday={date === today} meals={meals} onSelect={onSelect} />
      ))}
    </View>
  );
}

interface DayRowProps extends Pick<WeekGridProps, 'onSelect'> {
  date: PlainDate;
  isToday: boolean;
  /** The meals of the week of `date`. */
  meals: readonly ResolvedMeal[];
  highlightId?: string;
}

export function DayRow({ date, isToday, meals, highlightId, onSelect }: DayRowProps): ReactElement {
  const styles = useStyles();
  const isStacked = useIsLargeText();

  function renderCell(position: SlotPosition): ReactElement {
    const meal = meals.find((candidate) => isSamePosition(candidate, position));
    return (
      <SlotCell
        key={position.slot}
        position={position}
        meal={meal}
        isHighlighted={meal !== undefined && meal.id === highlightId}
        isStacked={isStacked}
        onPress={() => onSelect(position, meal)}
      />
    );
  }

  return (
    <View style={styles.row}>
      <DayLabel date={date} isToday={isToday} />
      <View style={[styles.cells, !isStacked && styles.sideBySide]}>
        {SLOTS.map((slot) => renderCell({ date, slot }))}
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
  cells: { flex: 1, gap: spacing.md },
  sideBySide: { flexDirection: 'row' },
}));
