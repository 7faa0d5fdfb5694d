import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { useFormats } from '../../../hooks/useFormats';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { useNavigate } from '../../../navigation/useNavigate';
import type { PlainMonth } from '../../../utils/dates';
import { useBudgetData } from '../hooks/useBudgetData';
import { useCategories } from '../hooks/useCategories';
import type { FixedCost } from '../kinds';
import { calculateCashFlow } from '../rules/cashFlow';
import { getCategoryIcon } from '../rules/categoryIcons';
import { describeMonthRange, joinDetails } from '../rules/labels';
import { calculateMonthlyAmount, INTERVAL_SUFFIXES, isActiveInMonth } from '../rules/recurringEntries';
import { AmountRow } from './AmountRow';
import { RecurringEntryList } from './RecurringEntryList';

export function FixedCostsTab({ month, highlightId }: { month: PlainMonth; highlightId?: string }): ReactElement {
  const { open } = useNavigate();
  const formats = useFormats();
  const { formatAmount } = useMoneyFormat();
  const { getCategory } = useCategories();
  const data = useBudgetData();

  function renderFixedCost(fixedCost: FixedCost, highlighted: boolean): ReactElement {
    const { amountMinor, interval } = fixedCost;
    const rate = interval === 'monthly' ? 'Every month' : `${formatAmount(amountMinor)} ${INTERVAL_SUFFIXES[interval]}`;
    return (
      <AmountRow
        icon={getCategoryIcon(getCategory(fixedCost.categoryId))}
        title={fixedCost.name}
        subtitle={joinDetails(rate, describeMonthRange(fixedCost, month, formats))}
        amountMinor={calculateMonthlyAmount(fixedCost, month)}
        amountTone={isActiveInMonth(fixedCost, month) ? 'text' : 'muted'}
        person={fixedCost.paidBy}
        highlighted={highlighted}
        onPress={() => open({ name: 'FixedCostForm', params: { entryId: fixedCost.id, month } })}
      />
    );
  }

  return (
    <RecurringEntryList
      entries={data.fixedCosts}
      month={month}
      totalLabel="Fixed costs this month"
      totalMinor={calculateCashFlow(data, month).fixedMinor}
      emptyState={
        <EmptyState icon="repeat" message="Add rent, insurance and subscriptions once, and they count every month." />
      }
      highlightId={highlightId}
      renderEntry={renderFixedCost}
    />
  );
}
