import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { useNavigate } from '../../../navigation/useNavigate';
import { themedStyles } from '../../../theme';
import type { BudgetTab } from '../hooks/useBudgetView';
import { getBudgetStatus, type CashFlow } from '../rules/cashFlow';
import { AmountRow } from './AmountRow';
import { HeadlineAmount } from './HeadlineAmount';

interface CashFlowSummaryProps {
  cashFlow: CashFlow;
  onSelectTab: (tab: BudgetTab) => void;
}

export function CashFlowSummary({ cashFlow, onSelectTab }: CashFlowSummaryProps): ReactElement {
  const styles = useStyles();
  const { open } = useNavigate();
  const { month, incomeMinor, fixedMinor, variableMinor } = cashFlow;
  const status = getBudgetStatus(cashFlow);
  const hasIncome = status.type === 'remaining';

  return (
    <Card variant="gradient" divided>
      <View style={styles.headline}>
        <HeadlineAmount label={hasIncome ? 'Net this month' : 'Spent this month'} amountMinor={status.amountMinor} />
      </View>
      <AmountRow
        title="Income"
        subtitle={hasIncome ? null : 'Tap to add yours and see what is left'}
        amountMinor={incomeMinor}
        amountTone={hasIncome ? 'done' : 'text'}
        onPress={() => open({ name: 'Income', params: { month } })}
      />
      <AmountRow title="Fixed costs" amountMinor={-fixedMinor} onPress={() => onSelectTab('fixedCosts')} />
      <AmountRow title="Variable expenses" amountMinor={-variableMinor} onPress={() => onSelectTab('expenses')} />
    </Card>
  );
}

const useStyles = themedStyles(({ spacing }) => ({ headline: { paddingTop: spacing.md, paddingBottom: spacing.sm } }));
