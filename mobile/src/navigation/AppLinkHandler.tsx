import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { usePorts } from '../context/PortsContext';
import { useToast } from '../context/ToastContext';
import { useRecords } from '../hooks/useRecords';
import type { AppLink } from '../services/links/appLinks';
import { wallClockAt } from '../utils/zones';
import { getAppLinkDestination } from './appLinkDestinations';
import { useAreas, useVisibleAreas } from './AreasContext';
import { useNavigate } from './useNavigate';
import type { PendingAppLink } from './usePendingAppLink';

/** Opens the screen of an app link. Mount it only after the navigation container is ready. */
export function AppLinkHandler({ link, clearLink }: PendingAppLink): null {
  const { clock } = usePorts();
  const records = useRecords();
  const areas = useAreas();
  const visibleAreas = useVisibleAreas();
  const navigation = useNavigation();
  const { open } = useNavigate();
  const showToast = useToast();

  const openLink = useEffectEvent((appLink: AppLink) => {
    clearLink();
    const destination = getAppLinkDestination(appLink, records, wallClockAt(clock.now(), clock.timeZone()).date);
    const { name, params } = destination;
    const area = areas.find(({ pages, modals }) => name in { ...pages, ...modals });
    if (!area) return;
    if (!visibleAreas.includes(area)) showToast(`${area.title} is hidden. You can show it again in Settings.`);
    else if (name in area.pages) open(destination);
    // Navigating would give the new parameters to an open form of the same name, which may be editing another record.
    else navigation.dispatch(StackActions.push(name, params));
  });

  useEffect(() => {
    if (link) openLink(link);
  }, [link]);
  return null;
}
