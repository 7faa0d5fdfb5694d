import { useEffect, useEffectEvent } from 'react';
import { usePorts } from '../context/PortsContext';
import { useVisibleAreas } from './AreasContext';
import type { Destination } from './routes';
import { useNavigate } from './useNavigate';

/** Opens the destination of a tapped notification. Mount it only after the navigation container is ready. */
export function NotificationTapHandler(): null {
  const { notifications } = usePorts();
  const visibleAreas = useVisibleAreas();
  const { open } = useNavigate();

  const handleTap = useEffectEvent((destination: Destination) => {
    // The module may have been hidden after the notification was delivered.
    const isRoutable = visibleAreas.some(({ pages, modals }) => destination.name in { ...pages, ...modals });
    if (isRoutable) open(destination);
  });

  useEffect(() => notifications.onTap((destination) => handleTap(destination)), [notifications]);
  return null;
}
