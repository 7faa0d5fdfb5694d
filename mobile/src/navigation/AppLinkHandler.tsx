import { useEffect, useEffectEvent } from 'react';
import { usePorts } from '../context/PortsContext';
import { useRecords } from '../hooks/useRecords';
import type { AppLink } from '../services/links/appLinks';
import { wallClockAt } from '../utils/zones';
import { getAppLinkDestination } from './appLinkDestinations';
import { useExternalNavigation } from './useExternalNavigation';
import type { PendingAppLink } from './usePendingAppLink';

/** Opens the screen of an app link. Mount it only after the navigation container is ready. */
export function AppLinkHandler({ link, clearLink }: PendingAppLink): null {
  const { clock } = usePorts();
  const records = useRecords();
  const openDestination = useExternalNavigation();

  const openLink = useEffectEvent((appLink: AppLink) => {
    clearLink();
    openDestination(getAppLinkDestination(appLink, records, wallClockAt(clock.now(), clock.timeZone()).date));
  });

  useEffect(() => {
    if (link) openLink(link);
  }, [link]);
  return null;
}
