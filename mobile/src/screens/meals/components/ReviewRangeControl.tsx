import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useRecordsWhere } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { themedStyles } from '../../../theme';
import type { PlainDate } from '../../../utils/dates';
import { mealsByWeek } from '../kinds';

interface ReviewRangeControlProps {
  weekStart: PlainDate;
  fromDate?: PlainDate;
  onChange: (fromDate: PlainDate) => void;
}

/** Excludes past days from a review. Renders nothing unless the week has both past and upcoming recipes. */
export function ReviewRangeControl({
  weekStart,
  fromDate = weekStart,
  onChange,
}: ReviewRangeControlProps): ReactElement | null {
  const styles = useStyles();
  const today = useToday();
  const recipeMeals = useRecordsWhere(mealsByWeek, weekStart).filter(({ recipeId }) => recipeId !== null);
  const pastCount = recipeMeals.filter(({ date }) => date < today).length;
  if (pastCount === 0 || pastCount === recipeMeals.length) return null;

  const options = [
    { value: weekStart, label: 'Whole week' },
    { value: today, label: 'From today' },
  ];
  return (
    <View style={styles.range}>
      <SegmentedControl label="Days" options={options} value={fromDate} onChange={onChange} />
    </View>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  range: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
}));
