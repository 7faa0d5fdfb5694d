import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '../../../components/form/useField';
import { useMoneyFormat } from '../../../hooks/useMoneyFormat';
import { usePeople } from '../../../hooks/usePeople';
import type { Who } from '../../../services/household/people';
import { parseAmount } from '../../../utils/money';
import { useDefaultSplit } from '../hooks/useDefaultSplit';
import type { Split } from '../kinds';
import { calculateDebt, EVEN_PERCENT, hasMember } from '../rules/balance';
import { describeDebt } from '../rules/labels';
import { SplitField } from './SplitField';

interface CostSplitFieldProps<Values extends FieldValues> extends FieldProps<Values, Split | null> {
  /** The form's current values. */
  cost: { amountText: string; paidBy: Who; split: Split | null };
  /** Ends the hint "Ben owes you €5.00 …". */
  hintSuffix: string;
}

/** The split of one cost, with the debt that results. Absent for a joint account and in a household of one. */
export function CostSplitField<Values extends FieldValues>({
  cost: { amountText, paidBy, split },
  hintSuffix,
  ...field
}: CostSplitFieldProps<Values>): ReactElement | null {
  const people = usePeople();
  const defaultSplit = useDefaultSplit();
  const { decimalSeparator, formatAmount } = useMoneyFormat();

  // A cost shared with a former partner keeps its own two members.
  const baseSplit = [split, defaultSplit].find((candidate) => candidate && hasMember(candidate, paidBy));
  if (!baseSplit) return null;

  const { amountMinor = 0 } = parseAmount(amountText, decimalSeparator);
  const debt = calculateDebt({ amountMinor, paidBy, split });

  return (
    <SplitField
      {...field}
      hint={debt ? `${describeDebt(debt, people)} ${formatAmount(debt.amountMinor)} ${hintSuffix}` : undefined}
      baseSplit={baseSplit}
      presetPercents={[defaultSplit?.[0].percent ?? EVEN_PERCENT, EVEN_PERCENT, 100, 0]}
    />
  );
}
