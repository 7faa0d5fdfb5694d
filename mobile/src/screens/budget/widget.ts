import { householdOf } from '../../services/household/household';
import type { WidgetBody, WidgetContext } from '../../services/widgets/content';
import { getMonth } from '../../utils/dates';
import { getMoneyFormat } from '../../utils/money';
import { readCashFlow } from './queries';
import { getBudgetStatus } from './rules/cashFlow';

export function getBudgetWidgetBody({ records, today, formats, locale }: WidgetContext): WidgetBody {
  const cashFlow = readCashFlow(records, getMonth(today));
  const monthName = formats.formatMonthName(cashFlow.month);
  const { type, amountMinor } = getBudgetStatus(cashFlow);
  if (type === 'spent' && amountMinor === 0) return { message: `Nothing spent in ${monthName}` };

  const { formatAmount } = getMoneyFormat(locale, householdOf(records).currency);
  const amount = { value: formatAmount(amountMinor), unit: null, isWarning: amountMinor < 0 };
  if (type === 'spent') return { figure: { ...amount, label: `spent in ${monthName}`, caption: null, progress: null } };

  return {
    figure: {
      ...amount,
      label: `left in ${monthName}`,
      caption: `of ${formatAmount(cashFlow.incomeMinor)}`,
      progress: Math.max(0, amountMinor / cashFlow.incomeMinor),
    },
  };
}
