import { saveDraft } from '../../../components/form/saveDraft';
import type { Kind } from '../../../services/store/kind';
import type { Records } from '../../../services/store/records';
import type { PlainMonth } from '../../../utils/dates';
import { fixedCostKind, incomeKind, termsChangeKind } from '../kinds';
import type { FixedCost, FixedCostFields, Income, IncomeFields, RecurringEntryFields, Terms } from '../kinds';
import { changesByEntry, getTermsType, listChangedTerms } from '../rules/recurringEntries';

export interface ChangePeriod {
  /** The first month of the new terms. */
  fromMonth: PlainMonth;
  /** The month whose terms the form showed. Changes up to it are superseded; later ones are kept. */
  displayedMonth: PlainMonth;
}

/** `original` has the terms of `period.displayedMonth`. The name, start and end apply to all months. */
export function saveFixedCost(
  records: Records,
  original: FixedCost | undefined,
  draft: FixedCostFields,
  period: ChangePeriod,
): string {
  if (!original || records.isDeleted(fixedCostKind, original.id)) return records.create(fixedCostKind, draft);
  const { name, startMonth, endMonth } = draft;
  return records.batch(() => {
    const id = saveDraft(records, fixedCostKind, original, { ...original, name, startMonth, endMonth });
    for (const terms of listChangedTerms(original, draft)) changeTerms(records, fixedCostKind, id, terms, period);
    return id;
  });
}

/** Like `saveFixedCost`. Only the amount depends on the month. */
export function saveIncome(
  records: Records,
  original: Income | undefined,
  draft: IncomeFields,
  period: ChangePeriod,
): string {
  if (!original || records.isDeleted(incomeKind, original.id)) return records.create(incomeKind, draft);
  const { amountMinor, ...details } = draft;
  return records.batch(() => {
    const id = saveDraft(records, incomeKind, original, { ...original, ...details });
    if (amountMinor !== original.amountMinor) changeTerms(records, incomeKind, id, { amountMinor }, period);
    return id;
  });
}

function changeTerms(
  records: Records,
  kind: Kind<RecurringEntryFields>,
  entryId: string,
  terms: Terms,
  { fromMonth, displayedMonth }: ChangePeriod,
): void {
  const entry = records.get(kind, entryId);
  if (!entry) return;
  const isFromStart = fromMonth <= entry.startMonth;
  const lastSupersededMonth = fromMonth > displayedMonth ? fromMonth : displayedMonth;

  for (const change of records.where(changesByEntry, entryId)) {
    const isInPeriod = (isFromStart || change.fromMonth >= fromMonth) && change.fromMonth <= lastSupersededMonth;
    if (isInPeriod && getTermsType(change.terms) === getTermsType(terms)) records.remove(termsChangeKind, change.id);
  }

  if (isFromStart) records.put(kind, entryId, { ...entry, ...terms });
  else records.create(termsChangeKind, { entryId, fromMonth, terms });
}

export function deleteRecurringEntry(records: Records, kind: Kind<RecurringEntryFields>, entryId: string): void {
  records.batch(() => {
    for (const { id } of records.where(changesByEntry, entryId)) records.remove(termsChangeKind, id);
    records.remove(kind, entryId);
  });
}
