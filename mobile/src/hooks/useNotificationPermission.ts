import { useEffect, useState } from 'react';
import { usePorts } from '../context/PortsContext';
import type { NotificationPermission } from '../services/ports/notifications';

/**
 * Requests the notification permission on mount, and reads it again on each return to the foreground, since it can be
 * changed in the system settings. Returns `null` until the first result.
 */
export function useNotificationPermission(): NotificationPermission | null {
  const { lifecycle, notifications } = usePorts();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    const handleError = (): void => setPermission('denied');
    notifications.requestPermission().then(setPermission, handleError);
    return lifecycle.onChange((presence) => {
      if (presence === 'active') notifications.getPermission().then(setPermission, handleError);
    });
  }, [lifecycle, notifications]);

  return permission;
}
