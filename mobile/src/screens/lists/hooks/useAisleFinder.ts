import { useMemo } from 'react';
import { useAllRecords } from '../../../hooks/useRecords';
import { aisleChoiceKind, type List } from '../kinds';
import { aisleFinder, type AisleFinder } from '../rules/aisles';

/** Null for any list but Shopping, which alone has aisles. */
export function useAisleFinder(list: List | undefined): AisleFinder | null {
  const choices = useAllRecords(aisleChoiceKind);
  const hasAisles = list?.isDefault;
  return useMemo(() => (hasAisles ? aisleFinder(choices) : null), [hasAisles, choices]);
}
