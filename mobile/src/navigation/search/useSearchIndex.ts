import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { usePorts } from '../../context/PortsContext';
import type { Area } from '../area';
import { useVisibleAreas } from '../AreasContext';
import { useSummaryContext } from '../useSummaryContext';
import { buildSearchIndex, type SearchIndex } from './searchIndex';

/** Indexes the visible areas, `currentArea` first. Null until the first build ends; a rebuild keeps the old index. */
export function useSearchIndex(currentArea: Area): SearchIndex | null {
  const areas = useVisibleAreas();
  const context = useSummaryContext();
  const ports = usePorts();
  const queryClient = useQueryClient();
  const [index, setIndex] = useState<SearchIndex | null>(null);
  const [error, setError] = useState<Error | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const orderedAreas = [currentArea, ...areas.filter((area) => area !== currentArea)];
    buildSearchIndex(orderedAreas, { ...context, ports, queryClient }, controller.signal)
      .then((result) => result && setIndex(result))
      .catch(setError);
    return () => controller.abort();
  }, [areas, currentArea, context, ports, queryClient]);

  if (error) throw error;
  return index;
}
