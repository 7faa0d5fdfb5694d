import { memo, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { useRecordsWhere } from '../../../hooks/useRecords';
import { useNavigate } from '../../../navigation/useNavigate';
import { themedStyles } from '../../../theme';
import type { PlainMonth } from '../../../utils/dates';
import { useCategories } from '../hooks/useCategories';
import { spreadFixedCosts, sumByCategory, type BudgetData, type CategoryTotal } from '../rules/cashFlow';
import { expensesByMonth } from '../rules/expenses';
import { Amount } from './Amount';
import { CategoryCostsSheet } from './CategoryCostsSheet';

interface Bar extends CategoryTotal {
  /** `amountMinor` relative to that of the largest category. */
  ratio: number;
}

export function CategoryBars({ data, month }: { data: BudgetData; month: PlainMonth }): ReactElement {
  const { open } = useNavigate();
  const { getCategory } = useCategories();
  const expenses = useRecordsWhere(expensesByMonth, month);
  const fixedCosts = useMemo(() => spreadFixedCosts(data, month), [data, month]);
  const bars = useMemo(() => {
    const totals = sumByCategory([...fixedCosts, ...expenses], getCategory);
    const largestMinor = totals[0]?.amountMinor ?? 0;
    return totals.map((total) => ({ ...total, ratio: total.amountMinor / largestMinor }));
  }, [fixedCosts, expenses, getCategory]);
  const [selectedCategoryId, setSelectedCategoryId] = useState<string | null>(null);

  return (
    <Card
      icon="bar-chart-2"
      title="By category"
      link={{ label: 'Categories', onPress: () => open({ name: 'Categories' }) }}
    >
      {bars.length === 0 && <Text tone="muted">Nothing has been spent in this month.</Text>}
      <View>
        {/* Keyed by rank, so that another month updates the views instead of moving them. */}
        {bars.map((bar, rank) => (
          <CategoryBar key={rank} {...bar} onSelect={setSelectedCategoryId} />
        ))}
      </View>
      {selectedCategoryId !== null && (
        <CategoryCostsSheet
          categoryId={selectedCategoryId}
          month={month}
          fixedCosts={fixedCosts}
          expenses={expenses}
          onClose={() => setSelectedCategoryId(null)}
        />
      )}
    </Card>
  );
}

interface CategoryBarProps extends Bar {
  onSelect: (categoryId: string) => void;
}

const CategoryBar = memo(function CategoryBar({
  category,
  amountMinor,
  ratio,
  onSelect,
}: CategoryBarProps): ReactElement {
  const styles = useStyles();
  const { formatAmount } = useMoneyFormat();
  return (
    <Touchable
      aria-label={`${category.name}, ${formatAmount(amountMinor)}`}
      onPress={() => onSelect(category.id)}
      style={styles.bar}
    >
      <View style={styles.labels}>
        <Text numberOfLines={2} style={styles.name}>
          {category.name}
        </Text>
        <Amount amountMinor={amountMinor} />
      </View>
      <ProgressBar label={category.name} value={ratio} />
    </Touchable>
  );
});

const useStyles = themedStyles(({ sizes, spacing }) => ({
  bar: { minHeight: sizes.target, gap: spacing.xs, paddingBottom: spacing.sm },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  name: { flex: 1 },
}));
