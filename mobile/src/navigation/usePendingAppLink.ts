import { useCallback, useEffect, useState } from 'react';
import { usePorts } from '../context/PortsContext';
import { useSession } from '../context/SessionContext';
import { parseAppLink, type AppLink } from '../services/links/appLinks';

export interface PendingAppLink {
  link: AppLink | null;
  clearLink: () => void;
}

/** Holds the latest app link until it is cleared. Call it above the session gate, to cover the time of a cold start. */
export function usePendingAppLink(): PendingAppLink {
  const { links } = usePorts();
  const session = useSession();
  const [link, setLink] = useState<AppLink | null>(null);
  const clearLink = useCallback(() => setLink(null), []);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      const parsedLink = parseAppLink(url ?? '');
      if (parsedLink) setLink(parsedLink);
    }

    void links.initial().then(handleUrl);
    return links.onOpen(handleUrl);
  }, [links]);

  // A new household starts on Today, whichever link opened the onboarding.
  useEffect(
    () =>
      session.state.subscribe((_state, previousState) => {
        if (previousState.stage === 'onboarding') clearLink();
      }),
    [session, clearLink],
  );

  return { link, clearLink };
}
