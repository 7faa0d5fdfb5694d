import { z } from 'zod';
import { BOTH, whoSchema } from '../../services/household/people';
import { defineKind, type RecordOf } from '../../services/store/kind';
import { plainDateSchema } from '../../utils/dates';
import { amountMinorSchema } from '../../utils/money';
import { optionalText, requiredText } from '../../utils/validation';

const MAX_KEYWORD_COUNT = 200;

export const monthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'Choose a month.');

const categoryIdSchema = z.uuid('Choose a category.');
const intervalSchema = z.enum(['monthly', 'quarterly', 'yearly']);
const shareSchema = z.object({ memberId: z.uuid(), percent: z.int().min(0).max(100) });

export const splitSchema = z
  .tuple([shareSchema, shareSchema])
  .refine(([first, second]) => first.percent + second.percent === 100, 'The shares must add up to 100%.');

export const categorySchema = z.object({
  name: requiredText('Give the category a name.'),
  // Not an enum, because a newer app may offer more icons.
  icon: z.string(),
  keywords: z
    .array(requiredText('Enter a keyword.'))
    .max(MAX_KEYWORD_COUNT, `Use at most ${MAX_KEYWORD_COUNT} keywords.`),
  order: z.int(),
});

export const expenseSchema = z.object({
  amountMinor: amountMinorSchema,
  date: plainDateSchema,
  categoryId: categoryIdSchema,
  /** A member id, or `BOTH` for a joint account. */
  paidBy: whoSchema,
  /** A copy, so that changing the household's ratio rewrites no debt. Null if entered without a partner. */
  split: splitSchema.nullable().default(null),
  merchant: optionalText(),
  note: optionalText(),
  receiptFileId: z.uuid().nullable().default(null),
});

const recurringEntrySchema = z.object({
  name: requiredText('Enter a name.'),
  /** The amount in `startMonth`. Later amounts are `termsChange` records. */
  amountMinor: amountMinorSchema,
  startMonth: monthSchema,
  /** Inclusive. Null if it has no end. */
  endMonth: monthSchema.nullable().default(null),
});

export const fixedCostSchema = recurringEntrySchema.extend({
  interval: intervalSchema,
  categoryId: categoryIdSchema,
  paidBy: whoSchema.default(BOTH),
  split: expenseSchema.shape.split,
});

/** One-off income has `endMonth` equal to `startMonth`. */
export const incomeSchema = recurringEntrySchema.extend({ receivedBy: whoSchema });

export const settlementSchema = z.object({
  payerId: z.uuid(),
  payeeId: z.uuid(),
  amountMinor: amountMinorSchema,
  date: plainDateSchema,
  /** Counts the payments from `payerId` to `payeeId`. Equal numbers mean that they were recorded concurrently. */
  sequence: z.int().min(1),
});

export const categoryKind = defineKind({ name: 'category', version: 1, schema: categorySchema });

/** A learned correction. Its id is derived from the merchant, so the latest correction wins. */
export const merchantCategoryKind = defineKind({
  name: 'merchantCategory',
  version: 1,
  schema: z.object({ categoryId: categoryIdSchema }),
});

export const expenseKind = defineKind({
  name: 'expense',
  version: 1,
  schema: expenseSchema,
  files: ({ receiptFileId }) => [receiptFileId],
});

export const fixedCostKind = defineKind({ name: 'fixedCost', version: 1, schema: fixedCostSchema });

export const incomeKind = defineKind({ name: 'income', version: 1, schema: incomeSchema });

/** Overrides fields of a fixed cost or income from `fromMonth` on. Separate records let concurrent changes merge. */
export const termsChangeKind = defineKind({
  name: 'termsChange',
  version: 1,
  schema: z.object({
    entryId: z.uuid(),
    fromMonth: monthSchema,
    terms: z.union([
      z.object({ amountMinor: amountMinorSchema, interval: intervalSchema }),
      z.object({ amountMinor: amountMinorSchema }),
      z.object({ categoryId: categoryIdSchema }),
      z.object({ paidBy: whoSchema, split: splitSchema.nullable() }),
    ]),
  }),
});

export const settlementKind = defineKind({ name: 'settlement', version: 1, schema: settlementSchema });

/** The split that new expenses start with. Its id is derived from the two member ids. */
export const defaultSplitKind = defineKind({
  name: 'defaultSplit',
  version: 1,
  schema: z.object({ split: splitSchema }),
});

export const budgetKinds = [
  categoryKind,
  merchantCategoryKind,
  expenseKind,
  fixedCostKind,
  incomeKind,
  termsChangeKind,
  settlementKind,
  defaultSplitKind,
];

export type Category = RecordOf<typeof categoryKind>;
export type Expense = RecordOf<typeof expenseKind>;
export type ExpenseFields = z.output<typeof expenseSchema>;
export type FixedCost = RecordOf<typeof fixedCostKind>;
export type FixedCostFields = z.output<typeof fixedCostSchema>;
export type Income = RecordOf<typeof incomeKind>;
export type IncomeFields = z.output<typeof incomeSchema>;
export type Interval = z.output<typeof intervalSchema>;
export type RecurringEntryFields = z.output<typeof recurringEntrySchema>;
export type Settlement = RecordOf<typeof settlementKind>;
export type SettlementFields = z.output<typeof settlementSchema>;
export type Split = z.output<typeof splitSchema>;
export type TermsChange = RecordOf<typeof termsChangeKind>;
export type Terms = TermsChange['terms'];
