import { useCallback } from 'react';
import { useRecordsQuery, useRecordsQueryAfterFrame } from '../../../hooks/useRecordsQuery';
import type { Records } from '../../../services/store/records';
import { readItems } from '../edits/lists';
import { listItemKind, listKind, type ListItem } from '../kinds';

const KINDS = [listKind, listItemKind];

function useItemsQuery(listId: string): (records: Records) => readonly ListItem[] {
  return useCallback((records) => readItems(records, listId), [listId]);
}

export function useItemsOn(listId: string): readonly ListItem[] {
  return useRecordsQuery(KINDS, useItemsQuery(listId));
}

export function useItemsAfterFrame(listId: string): readonly ListItem[] {
  return useRecordsQueryAfterFrame(KINDS, useItemsQuery(listId));
}
