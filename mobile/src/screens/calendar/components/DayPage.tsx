import { memo, useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { SectionHeading } from '../../../components/SectionHeading';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { themedStyles } from '../../../theme';
import { getMonth } from '../../../utils/dates';
import { describeDayHeading } from '../rules/describeTime';
import { listDayEntries } from '../rules/entries';
import { EntryRow } from './EntryRow';
import type { MonthPageProps } from './MonthPager';

/** About as many rows as fit under the grid. Further rows follow the screen's first frame. */
const INITIAL_ROW_COUNT = 4;
/** The rows are not virtualised, so that they can render in advance with their month. This bounds their number. */
const ROW_BATCH_SIZE = 20;

/** The heading and the rows of the selected day. */
export const DayPage = memo(function DayPage({ getEntries, selectedDate, today }: MonthPageProps): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const dayEntries = listDayEntries(getEntries(getMonth(selectedDate)), selectedDate);
  const [expansion, setExpansion] = useState({ date: selectedDate, rowCount: ROW_BATCH_SIZE });
  const isInitialRender = useDeferredValue(false, true);
  const maxRowCount = expansion.date === selectedDate ? expansion.rowCount : ROW_BATCH_SIZE;
  const remainingCount = dayEntries.length - maxRowCount;

  return (
    <View style={styles.day}>
      <SectionHeading title={describeDayHeading(selectedDate, today, formats)} />
      {dayEntries.length === 0 && <Text tone="muted">Nothing planned for this day.</Text>}
      {dayEntries.slice(0, isInitialRender ? INITIAL_ROW_COUNT : maxRowCount).map((dayEntry, index) => (
        <EntryRow key={index} {...dayEntry} />
      ))}
      {!isInitialRender && remainingCount > 0 && (
        <Button
          variant="plain"
          label={`Show ${Math.min(remainingCount, ROW_BATCH_SIZE)} more`}
          onPress={() => setExpansion({ date: selectedDate, rowCount: maxRowCount + ROW_BATCH_SIZE })}
        />
      )}
    </View>
  );
});

const useStyles = themedStyles(({ spacing }) => ({ day: { gap: spacing.sm } }));
