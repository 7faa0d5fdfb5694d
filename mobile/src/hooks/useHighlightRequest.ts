import { useImperativeHandle, type Ref } from 'react';
import { useStateAfterFrame } from './useStateAfterFrame';

/** A new object for each request, also if `highlightId` is the same. */
export interface HighlightRequest {
  highlightId?: string;
}

/** Lets a field highlight the row that it has added, without rendering the screen that contains both. */
export interface RowHighlighter {
  highlightRow: (recordId: string) => void;
}

/** Returns the later of `request` and the last call of `highlightRow` on `ref`. */
export function useHighlightRequest(request: HighlightRequest, ref: Ref<RowHighlighter>): HighlightRequest {
  const [override, setOverride] = useStateAfterFrame<{ highlightId: string; request: HighlightRequest } | null>(null);
  useImperativeHandle(ref, () => ({ highlightRow: (highlightId) => setOverride({ highlightId, request }) }));
  return override?.request === request ? override : request;
}
