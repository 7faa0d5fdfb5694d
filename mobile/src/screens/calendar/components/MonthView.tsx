import { memo, type ReactElement } from 'react';
import { Scroller } from '../../../components/Scroller';
import { themedStyles } from '../../../theme';
import type { PlainDate } from '../../../utils/dates';
import { useMonthEntries } from '../hooks/useCalendarEntries';
import { useDateSelection } from './DateSelectionProvider';
import { DayPage } from './DayPage';
import { MonthGrid } from './MonthGrid';
import { MonthPager } from './MonthPager';

/** The grid of the selected month, above the selected day's entries. */
export function MonthView(): ReactElement {
  const { today, changeMonth } = useDateSelection();
  return <MonthContent today={today} onMonthChange={changeMonth} />;
}

interface MonthContentProps {
  today: PlainDate;
  onMonthChange: (offset: number) => void;
}

/** Memoised, so that a new selection renders only the two pagers. */
const MonthContent = memo(function MonthContent({ today, onMonthChange }: MonthContentProps): ReactElement {
  const styles = useStyles();
  const getEntries = useMonthEntries();

  return (
    <Scroller contentContainerStyle={styles.content}>
      <MonthGrid today={today} getEntries={getEntries} onMonthChange={onMonthChange} />
      <MonthPager Page={DayPage} getEntries={getEntries} hiddenAs="collapsed" />
    </Scroller>
  );
});

const useStyles = themedStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
}));
