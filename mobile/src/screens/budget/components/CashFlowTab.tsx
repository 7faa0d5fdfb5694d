import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { Scroller } from '../../../components/Scroller';
import { usePeople } from '../../../hooks/usePeople';
import { themedStyles } from '../../../theme';
import type { PlainMonth } from '../../../utils/dates';
import { useBudgetData } from '../hooks/useBudgetData';
import type { BudgetTab } from '../hooks/useBudgetView';
import { calculateCashFlow, calculateCashFlowHistory, type BudgetData } from '../rules/cashFlow';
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
  const otherMembers = [...byId.values()].filter(({ id }) => id !== me.id);

  return (
    <Scroller contentContainerStyle={styles.content}>
      <CashFlowSummary cashFlow={calculateCashFlow(data, month)} onSelectTab={onSelectTab} />
      {otherMembers.map((member) => (
        <BalanceRow key={member.id} member={member} />
      ))}
      <CategoryBars data={data} month={month} />
      <DeferredSpendingChart data={data} month={month} />
    </Scroller>
  );
}

/** The chart is last on the page, so it renders after the cards above it. */
function DeferredSpendingChart({ data, month }: { data: BudgetData; month: PlainMonth }): ReactElement {
  const lastMonth = useDeferredValue<PlainMonth | null>(month, null);
  const history = useMemo(() => (lastMonth ? calculateCashFlowHistory(data, lastMonth) : []), [data, lastMonth]);
  return <SpendingChart history={history} />;
}

const useStyles = themedStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
}));
