import { useEffect, useState } from 'react';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { readIngredientSources, type ReviewScope } from '../edits/shopping';
import { mealsKinds } from '../kinds';
import { buildReviewLines, type ReviewLine } from '../rules/review';

/** Follows the partner's edits, so that lines they add while this review is open are not added twice. */
export function useReviewLines(scope: ReviewScope): ReviewLine[] {
  const records = useRecords();
  const today = useToday();
  const [lines, setLines] = useState(() => buildReviewLines(readIngredientSources(records, scope, today)));

  useEffect(() => {
    const updateLines = (): void => setLines(buildReviewLines(readIngredientSources(records, scope, today)));
    const subscriptions = mealsKinds.map((kind) => records.subscribe(kind, updateLines));
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [records, scope, today]);

  return lines;
}
