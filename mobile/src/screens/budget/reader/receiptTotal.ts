import { fold } from '../../../utils/text';
import {
  AMOUNT_DUE,
  CARD,
  CASH,
  CHANGE,
  INCLUSIVE,
  PAID,
  PARTIAL_SUM,
  ROUNDING,
  TAX,
  TIP,
  TOTAL,
} from './receiptKeywords';

type RowType = 'amountDue' | 'total' | 'adjustment' | 'cash' | 'card' | 'change' | 'other';

interface AmountRow {
  type: RowType;
  amountMinor: number;
}

/** Exactly two decimals, and not part of a date, a time, a percentage or a longer code. */
const MONEY =
  /(?<![\d.,/])(?<!\d:)(\d{1,3}(?:[.,']\d{3})+|\d{1,6}|(?<![a-z])(?=\.\d))(?:[.,] ?| [.,])(\d{2})(?!\d|[.,:/]\d| ?%)/g;
const PAYMENT_TYPES: RowType[] = ['cash', 'card'];
const TOTAL_TYPES: RowType[] = ['total', 'amountDue'];
const MAX_ROUNDING_MINOR = 99;
const CURRENCY_ONLY = /^([a-z]{0,3}|euros?)$/;

/** The notations of tills, each with a replacement that `MONEY` matches. */
const AMOUNT_REWRITES: readonly (readonly [pattern: RegExp, replacement: string])[] = [
  // "total....23.40" and "fr.23.40"
  [/\.{2,}|(?<=[a-z])\.(?=\d+[.,])/g, ' '],
  // "1’249.50"
  [/[’‘`]/g, "'"],
  // "48.-"
  [/(?<=\d)[.,][-–—]{1,2}(?![-\d])/g, '.00'],
  // "18€35" and "12'75"
  [/(?<=\d)[€'](?=\d{2}(?![\d.,]))/g, '.'],
];

function findAmounts(row: string): number[] {
  let text = fold(row);
  for (const [pattern, replacement] of AMOUNT_REWRITES) text = text.replace(pattern, replacement);
  return [...text.matchAll(MONEY)].map(([amount]) => Number(amount.replace(/\D/g, '')));
}

function getLabel(row: string): string {
  return fold(row)
    .replace(/^\W*\d+ ?%/, 'percent')
    .replace(/(?<=[a-z])0(?=[a-z])/g, 'o')
    .replace(/(?<=[a-z])1(?=[a-z ])/g, 'l')
    .replace(/[^a-z]/g, '');
}

function classifyRow(label: string, amountMinor: number): RowType {
  if (CHANGE.test(label)) return 'change';
  // In "total incl. discount", the words after "incl." do not say what is summed.
  const [subject = ''] = label.split(INCLUSIVE);
  const isPartial = PARTIAL_SUM.test(subject) || (TAX.test(label) && !INCLUSIVE.test(label));
  if (isPartial) return 'other';
  if (AMOUNT_DUE.test(label)) return 'amountDue';
  if (CARD.test(label)) return 'card';
  if (CASH.test(label)) return 'cash';
  if (PAID.test(label)) return 'card';
  if (TOTAL.test(label)) return ROUNDING.test(label) ? 'amountDue' : 'total';
  // Some tills print the rounded total, not the difference, in the rounding row.
  if (ROUNDING.test(label) && amountMinor > MAX_ROUNDING_MINOR) return 'amountDue';
  return ROUNDING.test(label) || TIP.test(label) ? 'adjustment' : 'other';
}

/** Pairs each label with the largest amount in its row, or else in the next row if that holds only an amount. */
function listAmountRows(rows: readonly string[]): AmountRow[] {
  const parsedRows = rows.map((row) => ({ label: getLabel(row), amounts: findAmounts(row) }));
  return parsedRows.flatMap(({ label, amounts }, index) => {
    const nextRow = parsedRows[index + 1];
    const nearAmounts =
      amounts.length === 0 && nextRow && CURRENCY_ONLY.test(nextRow.label) ? nextRow.amounts : amounts;
    if (nearAmounts.length === 0) return [];
    const amountMinor = Math.max(...nearAmounts);
    return { type: classifyRow(label, amountMinor), amountMinor };
  });
}

function getAmounts(rows: readonly AmountRow[], ...types: RowType[]): number[] {
  return rows.filter((row) => types.includes(row.type) && row.amountMinor > 0).map((row) => row.amountMinor);
}

/** The totals that differ from an earlier total by exactly the tip or rounding in the row above them. */
function findAdjustedTotals(rows: readonly AmountRow[]): number[] {
  const earlierTotals = new Set<number>();
  const adjustedTotals: number[] = [];
  for (const [index, { type, amountMinor }] of rows.entries()) {
    if (!TOTAL_TYPES.includes(type)) continue;
    const [adjustment] = getAmounts(rows.slice(index - 1, index), 'adjustment');
    if (adjustment && (earlierTotals.has(amountMinor - adjustment) || earlierTotals.has(amountMinor + adjustment))) {
      adjustedTotals.push(amountMinor);
    }
    earlierTotals.add(amountMinor);
  }
  return adjustedTotals;
}

/** The amount paid, in hundredths. Null if `rows` hold no number shaped like money. */
export function findTotal(rows: readonly string[]): number | null {
  const amountRows = listAmountRows(rows);
  const totals = getAmounts(amountRows, ...TOTAL_TYPES);
  const [change = 0] = getAmounts(amountRows, 'change');
  const netPayments = new Set(getAmounts(amountRows, ...PAYMENT_TYPES).map((amount) => amount - change));

  const largestTotal = Math.max(0, ...totals);
  const totalIndex = amountRows.findIndex((row) => TOTAL_TYPES.includes(row.type) && row.amountMinor === largestTotal);
  // Sums after the payment belong to tax tables, split payments and loyalty statements.
  const paymentIndex = amountRows.findIndex(({ type }, index) => index > totalIndex && PAYMENT_TYPES.includes(type));
  const billRows = paymentIndex === -1 ? amountRows : amountRows.slice(0, paymentIndex);
  const adjustmentIndex = billRows.findLastIndex(({ type }) => type === 'adjustment');
  // After a card payment, a smaller total is a net amount. A different later payment shows that the "card" is an item.
  const earlierCardPayments = getAmounts(amountRows.slice(0, totalIndex), 'card').filter(
    (amount) => change === 0 && (paymentIndex === -1 || amount === amountRows[paymentIndex]?.amountMinor),
  );
  const exactPayments = change > 0 ? netPayments : getAmounts(amountRows, 'card');

  const candidatesByConfidence = [
    findAdjustedTotals(amountRows),
    totals.filter((amount) => netPayments.has(amount)),
    adjustmentIndex === -1 ? [] : getAmounts(billRows.slice(adjustmentIndex), ...TOTAL_TYPES).slice(0, 1),
    getAmounts(billRows, 'amountDue'),
    totalIndex === -1 ? [] : [largestTotal, ...earlierCardPayments],
    [...getAmounts(amountRows, 'other'), ...exactPayments].filter((amount) => amount > 0),
  ];
  const candidates = candidatesByConfidence.find((amounts) => amounts.length > 0);
  return candidates ? Math.max(...candidates) : null;
}
