import { useState } from 'react';
import { useRouteParams } from './useRouteParams';

/** The text of a page's own search field. New route parameters clear it, because it could hide their `highlightId`. */
export function useFilterQuery(): [query: string, setQuery: (query: string) => void] {
  const params = useRouteParams();
  const [state, setState] = useState({ query: '', params });
  if (state.params !== params) setState({ query: '', params });
  return [state.query, (query) => setState({ query, params })];
}
