import { useEffect, useEffectEvent } from 'react';
import { usePorts } from '../context/PortsContext';
import { useExternalNavigation } from './useExternalNavigation';

/** Opens the destination of a tapped notification. Mount it only after the navigation container is ready. */
export function NotificationTapHandler(): null {
  const { notifications } = usePorts();
  const openDestination = useExternalNavigation();
  const handleTap = useEffectEvent(openDestination);

  useEffect(() => notifications.onTap((destination) => handleTap(destination)), [notifications]);
  return null;
}
