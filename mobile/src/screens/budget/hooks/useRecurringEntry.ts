import { useState } from 'react';
import { useConfirm } from '../../../context/ConfirmContext';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import type { Kind, Stored } from '../../../services/store/kind';
import { getMonth, type PlainMonth } from '../../../utils/dates';
import { deleteRecurringEntry } from '../edits/recurringEntries';
import type { RecurringEntryFields } from '../kinds';
import { changesByEntry, clampMonth, isOneOff, resolveTerms } from '../rules/recurringEntries';

export interface RecurringEntryParams {
  entryId?: string;
  /** Defaults to the current month. */
  month?: PlainMonth;
}

interface RecurringEntryState<Fields> {
  /** The entry as the form opened it, with the terms of `displayedMonth`. Undefined for a new one. */
  original: Stored<Fields> | undefined;
  displayedMonth: PlainMonth;
  /** Asks first, and resolves to false if cancelled. Undefined for a new entry. */
  deleteEntry: (() => Promise<boolean>) | undefined;
}

/** The state that the fixed cost form and the income form share. */
export function useRecurringEntry<Fields extends RecurringEntryFields>(
  kind: Kind<Fields>,
  params: RecurringEntryParams = {},
): RecurringEntryState<Fields> {
  const records = useRecords();
  const confirm = useConfirm();
  const today = useToday();
  const [month] = useState(params.month ?? getMonth(today));
  const [original] = useState(() => {
    const entry = params.entryId ? records.get(kind, params.entryId) : undefined;
    return entry && resolveTerms(entry, records.where(changesByEntry, entry.id), month);
  });

  async function confirmAndDelete(entry: Stored<Fields>): Promise<boolean> {
    const isConfirmed = await confirm({
      title: `Delete ${entry.name}?`,
      message: isOneOff(entry)
        ? 'It will be gone for both of you.'
        : 'It will be gone from every month, past ones too. To stop it and keep the past, give it a last month instead.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) deleteRecurringEntry(records, kind, entry.id);
    return isConfirmed;
  }

  return {
    original,
    displayedMonth: original ? clampMonth(original, month) : month,
    deleteEntry: original && (() => confirmAndDelete(original)),
  };
}
