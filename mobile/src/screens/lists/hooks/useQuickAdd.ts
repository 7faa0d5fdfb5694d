import { useCallback, useState } from 'react';
import { useToast } from '../../../context/ToastContext';
import { useRecords } from '../../../hooks/useRecords';
import { addEntries, undoAdditions } from '../edits/adding';
import { isReturn, readEntries, type Entry } from '../rules/entry';
import { describeAdditions } from '../rules/reuse';

interface QuickAdd {
  text: string;
  problem: string | undefined;
  type: (text: string) => void;
  /** Adds what is typed. If that has a problem, it stays in the field. */
  submit: () => void;
  /** Adds these in place of what is typed. */
  add: (entries: readonly Entry[]) => void;
  /** Appends `line` to the field's text, unless the text already has that line. */
  appendLine: (line: string) => void;
}

export function useQuickAdd(listId: string, onAdded: (itemId: string) => void): QuickAdd {
  const records = useRecords();
  const toast = useToast();
  const [{ text, problem }, setField] = useState<{ text: string; problem?: string }>({ text: '' });

  const appendLine = useCallback((line: string) => {
    setField((field) => {
      const lines = field.text.split('\n').filter(Boolean);
      return lines.includes(line) ? field : { text: [...lines, line].join('\n') };
    });
  }, []);

  function add(entries: readonly Entry[]): void {
    const additions = addEntries(records, listId, entries);
    const message = describeAdditions(additions);
    setField({ text: '' });
    if (additions[0]) onAdded(additions[0].after.id);
    if (!message) return;
    const hasChanged = additions.some(({ before, after }) => before !== after);
    toast(message, hasChanged ? { onUndo: () => undoAdditions(records, additions) } : undefined);
  }

  function submit(): void {
    const reading = readEntries(text);
    if (reading.problem === undefined) add(reading.entries);
    else setField({ text, problem: reading.problem });
  }

  return {
    text,
    problem,
    type: (next) => (isReturn(text, next) ? submit() : setField({ text: next })),
    submit,
    add,
    appendLine,
  };
}
