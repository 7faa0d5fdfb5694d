import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { Scroller } from '../../../components/Scroller';
import { usePeople } from '../../../hooks/usePeople';
import { themedStyles } from '../../../theme';
import type { PlainMonth } from '../../../utils/dates';
import { useBudgetData } from '../hooks/useBudgetData';
import type { BudgetTab } from '../hooks/useBudgetView';
import { calculateCashFlow, calculateCashFlowHistory } from '../rules/cashFlow';
import { BalanceRow } from './BalanceRow';
import { CashFlowSummary } from './CashFlowSummary';
import { CategoryBars } from './CategoryBars';
import { SpendingChart } from './SpendingChart';

interface CashFlowTabProps {
  month: PlainMonth;
  onSelectTab: (tab: BudgetTab) => void;
}

export function CashFlowTab({ month, onSelectTab }: CashFlowTabProps): ReactElement {
  const styles = useStyles();
  const { me, byId } = usePeople();
  const data = useBudgetData();
  // The chart is last on the page, so it renders after the cards above it.
  const chartMonth = useDeferredValue<PlainMonth | null>(month, null);
  const history = useMemo(() => (chartMonth ? calculateCashFlowHistory(data, chartMonth) : []), [data, chartMonth]);
  const otherMembers = [...byId.values()].filter(({ id }) => id !== me.id);

  return (
    <Scroller contentContainerStyle={styles.content}>
      <CashFlowSummary cashFlow={calculateCashFlow(data, month)} onSelectTab={onSelectTab} />
      {otherMembers.map((member) => (
        <BalanceRow key={member.id} member={member} />
      ))}
      <CategoryBars data={data} month={month} />
      <SpendingChart history={history} />
    </Scroller>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
}));
