import { useEffect, useState } from 'react';
import { usePorts } from '../../../context/PortsContext';
import { authenticateForDocuments } from '../../documents/exports';

interface DocumentAccess {
  /** The user has authenticated, and the app is active. */
  hasAccess: boolean;
  /** `authenticateForDocuments`, with a success cached until the app enters the background. */
  requestAccess: () => Promise<boolean>;
}

/** `reason` is shown in the system prompt. */
export function useDocumentAccess(reason: string): DocumentAccess {
  const { deviceAuthentication, lifecycle } = usePorts();
  const [isAuthenticated, setIsAuthenticated] = useState(false);
  const [isActive, setIsActive] = useState(() => lifecycle.presence() === 'active');

  useEffect(
    () =>
      lifecycle.onChange((presence) => {
        setIsActive(presence === 'active');
        if (presence === 'background') setIsAuthenticated(false);
      }),
    [lifecycle],
  );

  async function requestAccess(): Promise<boolean> {
    if (isAuthenticated) return true;
    const isGranted = await authenticateForDocuments(deviceAuthentication, reason);
    setIsAuthenticated(isGranted);
    return isGranted;
  }

  return { hasAccess: isAuthenticated && isActive, requestAccess };
}
