import type { ReactElement } from 'react';
import { usePorts } from '../context/PortsContext';
import { useNotificationPermission } from '../hooks/useNotificationPermission';
import { ExactAlarmHint } from './ExactAlarmHint';
import { Notice } from './Notice';

/** Mount it while a reminder is enabled. It requests the permission, and links to the system settings if denied. */
export function NotificationPermissionHint(): ReactElement | null {
  const { links } = usePorts();
  const permission = useNotificationPermission();
  if (permission === null) return null;
  if (permission === 'granted') return <ExactAlarmHint />;

  return (
    <Notice
      icon="bell-off"
      message="Notifications are off for Twofold. Reminders are saved, but won’t appear on this phone."
      action={{ label: 'Open Settings', onPress: () => links.openSettings() }}
    />
  );
}
