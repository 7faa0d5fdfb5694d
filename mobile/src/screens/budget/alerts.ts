import { defineChangeSource, getEditVerb, type ChangeSummary } from '../../navigation/alerts/changeSource';
import type { SummaryContext } from '../../navigation/summary';
import { createCategoryLookup } from './edits/categories';
import {
  defaultSplitKind,
  expenseKind,
  fixedCostKind,
  incomeKind,
  settlementKind,
  termsChangeKind,
  type TermsChange,
} from './kinds';
import { describePayment, describeSplit } from './rules/labels';
import { summarizeExpense, summarizeFixedCost, summarizeIncome } from './summaries';

function summarizeTermsChange({ entryId, fromMonth }: TermsChange, context: SummaryContext): ChangeSummary | null {
  const action = `changed from ${context.formats.month(fromMonth)}`;
  const fixedCost = context.records.get(fixedCostKind, entryId);
  if (fixedCost) return { ...summarizeFixedCost(fixedCost, context, fromMonth), action };
  const income = context.records.get(incomeKind, entryId);
  return income ? { ...summarizeIncome(income, context, fromMonth), action } : null;
}

export const changeSources = [
  defineChangeSource(expenseKind, (expense, context) => {
    const category = createCategoryLookup(context.records).getCategory(expense.categoryId);
    return { ...summarizeExpense(expense, category, context), action: getEditVerb(expense) };
  }),
  defineChangeSource(fixedCostKind, (fixedCost, context) => ({
    ...summarizeFixedCost(fixedCost, context),
    action: getEditVerb(fixedCost),
  })),
  defineChangeSource(incomeKind, (income, context) => ({
    ...summarizeIncome(income, context),
    action: getEditVerb(income),
  })),
  defineChangeSource(termsChangeKind, summarizeTermsChange),
  defineChangeSource(settlementKind, ({ id, payerId, payeeId, amountMinor }, { people, money }) => {
    if (![payerId, payeeId].includes(people.me.id)) return null;
    const memberId = payerId === people.me.id ? payeeId : payerId;
    return {
      title: describePayment(payerId, payeeId, people),
      action: 'recorded',
      details: [],
      value: money.formatAmount(amountMinor),
      destination: { name: 'Balance', params: { memberId, highlightId: id } },
    };
  }),
  defineChangeSource(defaultSplitKind, ({ split, author }, { people }) => ({
    title: 'How you split expenses',
    action: 'changed',
    details: [describeSplit(split, people)],
    destination: { name: 'Balance', params: { memberId: author } },
  })),
];
