import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useFormats } from '../../hooks/useFormats';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { AmountRow } from './components/AmountRow';
import { MonthSwitcher } from './components/MonthSwitcher';
import { RecurringEntryList } from './components/RecurringEntryList';
import { useBudgetData } from './hooks/useBudgetData';
import type { Income } from './kinds';
import { calculateCashFlow } from './rules/cashFlow';
import { describeMonthRange, joinDetails } from './rules/labels';
import { isActiveInMonth, isOneOff } from './rules/recurringEntries';

export function IncomeScreen({ route: { params } }: ScreenProps<'Income'>): ReactElement {
  const { open } = useNavigate();
  const formats = useFormats();
  const data = useBudgetData();
  const { month, highlightId } = params;
  const incomes = data.incomes.filter((income) => !isOneOff(income) || income.startMonth === month);

  function renderIncome(income: Income, highlighted: boolean): ReactElement {
    return (
      <AmountRow
        title={income.name}
        subtitle={isOneOff(income) ? 'One-off' : joinDetails('Every month', describeMonthRange(income, month, formats))}
        amountMinor={income.amountMinor}
        amountTone={isActiveInMonth(income, month) ? 'done' : 'muted'}
        person={income.receivedBy}
        highlighted={highlighted}
        onPress={() => open({ name: 'IncomeForm', params: { entryId: income.id, month } })}
      />
    );
  }

  return (
    <Screen
      title="Income"
      scroll={false}
      footer={<Button icon="plus" label="Add income" onPress={() => open({ name: 'IncomeForm', params: { month } })} />}
    >
      <MonthSwitcher month={month} onChange={(selected) => open({ name: 'Income', params: { month: selected } })} />
      <RecurringEntryList
        entries={incomes}
        month={month}
        totalLabel="Income this month"
        totalMinor={calculateCashFlow(data, month).incomeMinor}
        emptyState={<EmptyState icon="trending-up" message="Add what you earn to see what is left each month." />}
        highlightId={highlightId}
        renderEntry={renderIncome}
      />
    </Screen>
  );
}
