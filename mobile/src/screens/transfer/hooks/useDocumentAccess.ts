import { useEffect, useRef } from 'react';
import { usePorts } from '../../../context/PortsContext';
import { authenticateForDocuments } from '../../documents/exports';

/** Returns `authenticateForDocuments` for `reason`, with a success cached until the app enters the background. */
export function useDocumentAccess(reason: string): () => Promise<boolean> {
  const { deviceAuthentication, lifecycle } = usePorts();
  const isAuthenticated = useRef(false);

  useEffect(
    () =>
      lifecycle.onChange((presence) => {
        if (presence === 'background') isAuthenticated.current = false;
      }),
    [lifecycle],
  );

  return async () => {
    if (!isAuthenticated.current)
      isAuthenticated.current = await authenticateForDocuments(deviceAuthentication, reason);
    return isAuthenticated.current;
  };
}
