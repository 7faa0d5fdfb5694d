import { startTransition, useEffect, useState } from 'react';
import { useHome } from '../../../context/HomeContext';
import type { Kind } from '../../../services/store/kind';

/** False until `initialKinds` have been parsed in the background, which starts after the first render. */
export function useArePreloaded(initialKinds: readonly Kind[]): boolean {
  const { replica } = useHome();
  const [kinds] = useState(initialKinds);
  const [arePreloaded, setArePreloaded] = useState(false);

  useEffect(() => {
    void replica.preloadKinds(kinds).then(() => startTransition(() => setArePreloaded(true)));
  }, [replica, kinds]);

  return arePreloaded;
}
