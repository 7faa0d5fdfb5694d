import { useCallback } from 'react';
import { useRecordsQuery } from '../../../hooks/useRecordsQuery';
import { useToday } from '../../../hooks/useToday';
import type { Records } from '../../../services/store/records';
import { readIngredientSources, type ReviewScope } from '../edits/shopping';
import { mealsKinds } from '../kinds';
import { buildReviewLines, type ReviewLine } from '../rules/review';

/** Follows the partner's edits, so that lines they add while this review is open are not added twice. */
export function useReviewLines(scope: ReviewScope): ReviewLine[] {
  const today = useToday();
  const readLines = useCallback(
    (records: Records) => buildReviewLines(readIngredientSources(records, scope, today)),
    [scope, today],
  );
  return useRecordsQuery(mealsKinds, readLines);
}
