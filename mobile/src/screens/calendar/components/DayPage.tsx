import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { themedStyles } from '../../../theme';
import { getMonth } from '../../../utils/dates';
import { describeDayHeading } from '../rules/describeTime';
import { listDayEntries } from '../rules/entries';
import { EntryRow } from './EntryRow';
import type { MonthPageProps } from './MonthPager';

/** About as many rows as fit under the grid. They render in advance with their month, which a list's rows cannot. */
export const PAGED_ROW_COUNT = 4;

/** The heading and the first rows of the selected day. */
export const DayPage = memo(function DayPage({ getEntries, selectedDate, today }: MonthPageProps): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const dayEntries = listDayEntries(getEntries(getMonth(selectedDate)), selectedDate);

  return (
    <View style={styles.day}>
      <SectionHeading title={describeDayHeading(selectedDate, today, formats)} />
      {dayEntries.length === 0 && <Text tone="muted">Nothing planned for this day.</Text>}
      {dayEntries.slice(0, PAGED_ROW_COUNT).map((dayEntry, index) => (
        <EntryRow key={index} {...dayEntry} />
      ))}
    </View>
  );
});

const useStyles = themedStyles(({ spacing }) => ({ day: { gap: spacing.sm } }));
