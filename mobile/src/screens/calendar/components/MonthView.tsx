import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Scroller } from '../../../components/Scroller';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { themedStyles } from '../../../theme';
import { getMonth } from '../../../utils/dates';
import { useCalendarEntries } from '../hooks/useCalendarEntries';
import { describeDayHeading } from '../rules/describeTime';
import { groupEntriesByDate } from '../rules/entries';
import { getGridRange, layOutWeeks } from '../rules/monthLayout';
import { EntryRow } from './EntryRow';
import { MonthGrid, type MonthGridProps } from './MonthGrid';

/** The grid of the month of `selectedDate`, above that day's entries. */
export function MonthView(props: Omit<MonthGridProps, 'weeks'>): ReactElement {
  const { today, selectedDate } = props;
  const styles = useStyles();
  const formats = useFormats();
  const month = getMonth(selectedDate);
  const range = useMemo(() => getGridRange(month), [month]);
  const entries = useCalendarEntries(range);
  const weeks = useMemo(() => layOutWeeks(entries, range), [entries, range]);
  const entriesByDate = useMemo(() => groupEntriesByDate(entries, range), [entries, range]);
  const dayEntries = entriesByDate.get(selectedDate) ?? [];

  // One day has few rows, so they are not virtualised.
  return (
    <Scroller contentContainerStyle={styles.content}>
      <MonthGrid weeks={weeks} {...props} />
      <View style={styles.day}>
        <SectionHeading title={describeDayHeading(selectedDate, today, formats)} />
        {dayEntries.map((dayEntry) => (
          <EntryRow key={dayEntry.entry.key} {...dayEntry} />
        ))}
        {dayEntries.length === 0 && <Text tone="muted">Nothing planned for this day.</Text>}
      </View>
    </Scroller>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  day: { gap: spacing.sm },
}));
