import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { TodayCard } from '../../../components/TodayCard';
import { useFormats } from '../../../hooks/useFormats';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { useHasRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { themedStyles } from '../../../theme';
import { getMonth } from '../../../utils/dates';
import { useBudgetData } from '../hooks/useBudgetData';
import { expenseKind } from '../kinds';
import { calculateCashFlow, getBudgetStatus } from '../rules/cashFlow';
import { Amount } from './Amount';

/** The card on Today: what remains of this month's income, or what was spent if there is none. */
export function BudgetCard(): ReactElement | null {
  const styles = useStyles();
  const formats = useFormats();
  const { formatAmount } = useMoneyFormat();
  const month = getMonth(useToday());
  const data = useBudgetData();
  const hasExpenses = useHasRecords(expenseKind);
  const cashFlow = useMemo(() => calculateCashFlow(data, month), [data, month]);
  if (!hasExpenses && data.incomes.length === 0 && data.fixedCosts.length === 0) return null;

  const { type, amountMinor } = getBudgetStatus(cashFlow);
  const isOverspent = amountMinor < 0;

  return (
    <TodayCard
      icon="pie-chart"
      title="Budget"
      linkLabel={formats.formatMonthName(month)}
      destination={{ name: 'Budget', params: { month } }}
      isEmpty={type === 'spent' && amountMinor === 0}
      emptyMessage="Nothing spent yet"
    >
      <View style={styles.figure}>
        <Amount amountMinor={amountMinor} variant="title" tone={isOverspent ? 'danger' : 'text'} />
        <Text variant="caption" tone="muted">
          {type === 'spent' ? 'spent this month' : `left of ${formatAmount(cashFlow.incomeMinor)}`}
        </Text>
      </View>
      {type === 'remaining' && (
        <ProgressBar
          label="Budget remaining"
          value={amountMinor / cashFlow.incomeMinor}
          tone={isOverspent ? 'danger' : 'done'}
        />
      )}
    </TodayCard>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
}));
