import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { usePeople } from '../../../hooks/usePeople';
import { parseAmount } from '../../../utils/money';
import { useDefaultSplit } from '../hooks/useDefaultSplit';
import type { ExpenseFormControl } from '../hooks/useExpenseForm';
import { calculateDebt, EVEN_PERCENT, hasMember } from '../rules/balance';
import { describeDebt } from '../rules/labels';
import { SplitField } from './SplitField';

/** The split of one expense, with the debt that results. Absent for a joint account and in a household of one. */
export function ExpenseSplitField({ control }: { control: ExpenseFormControl }): ReactElement | null {
  const people = usePeople();
  const defaultSplit = useDefaultSplit();
  const { decimalSeparator, formatAmount } = useMoneyFormat();
  const [amountText, paidBy, split] = useWatch({ control, name: ['amountMinor', 'paidBy', 'split'] });

  // An expense shared with a former partner keeps its own two members.
  const baseSplit = [split, defaultSplit].find((candidate) => candidate && hasMember(candidate, paidBy));
  if (!baseSplit) return null;

  const { amountMinor = 0 } = parseAmount(amountText, decimalSeparator);
  const debt = calculateDebt({ amountMinor, paidBy, split });

  return (
    <SplitField
      control={control}
      name="split"
      label="Split"
      hint={debt ? `${describeDebt(debt, people)} ${formatAmount(debt.amountMinor)} of this.` : undefined}
      baseSplit={baseSplit}
      presetPercents={[defaultSplit?.[0].percent ?? EVEN_PERCENT, EVEN_PERCENT, 100, 0]}
    />
  );
}
