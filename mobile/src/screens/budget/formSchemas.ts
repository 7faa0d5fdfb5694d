import { z } from 'zod';
import type { PlainMonth } from '../../utils/dates';
import { createAmountInputSchema, type DecimalSeparator } from '../../utils/money';
import { expenseSchema, fixedCostSchema, incomeSchema, monthSchema, settlementSchema } from './kinds';
import type { ExpenseFields, FixedCostFields, IncomeFields, SettlementFields } from './kinds';

/** A form holds `amountMinor` as the typed text. */
export type FormValues<Output> = Omit<Output, 'amountMinor'> & { amountMinor: string };

export type ExpenseFormOutput = ExpenseFields & { attachesPhoto: boolean };
export type FixedCostFormOutput = FixedCostFields & { fromMonth: PlainMonth };
export type IncomeFormOutput = IncomeFields & { fromMonth: PlainMonth; isRepeating: boolean };
type SettlementFormOutput = Pick<SettlementFields, 'payerId' | 'amountMinor' | 'date'>;

type FormSchema<Output> = z.ZodType<Output, FormValues<Output>>;

const END_BEFORE_START = { path: ['endMonth'], error: 'The last month cannot be before the first.' };

function hasValidRange({ startMonth, endMonth }: Pick<FixedCostFields, 'startMonth' | 'endMonth'>): boolean {
  return endMonth === null || endMonth >= startMonth;
}

export function createExpenseFormSchema(separator: DecimalSeparator): FormSchema<ExpenseFormOutput> {
  return expenseSchema
    .required()
    .extend({ amountMinor: createAmountInputSchema(separator), attachesPhoto: z.boolean() });
}

export function createFixedCostFormSchema(separator: DecimalSeparator): FormSchema<FixedCostFormOutput> {
  return fixedCostSchema
    .required()
    .extend({ amountMinor: createAmountInputSchema(separator), fromMonth: monthSchema })
    .refine(hasValidRange, END_BEFORE_START);
}

export function createIncomeFormSchema(separator: DecimalSeparator): FormSchema<IncomeFormOutput> {
  return incomeSchema
    .required()
    .extend({ amountMinor: createAmountInputSchema(separator), fromMonth: monthSchema, isRepeating: z.boolean() })
    .refine((values) => !values.isRepeating || hasValidRange(values), END_BEFORE_START);
}

export function createSettlementFormSchema(separator: DecimalSeparator): FormSchema<SettlementFormOutput> {
  return settlementSchema
    .pick({ payerId: true, date: true })
    .extend({ amountMinor: createAmountInputSchema(separator) });
}
