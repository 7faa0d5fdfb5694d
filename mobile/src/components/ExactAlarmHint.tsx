import { useEffect, useState, type ReactElement } from 'react';
import { usePorts } from '../context/PortsContext';
import { Notice } from './Notice';

const STORAGE_KEY = 'reminders/hasOpenedExactAlarmSettings';

/** JavaScript cannot read Android's exact alarm permission, so this shows until the user has opened that setting. */
export function ExactAlarmHint(): ReactElement | null {
  const { links, notifications, storage } = usePorts();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    if (!notifications.openExactAlarmSettings) return;
    storage.read(STORAGE_KEY).then(
      (value) => setIsVisible(value === null),
      () => setIsVisible(true),
    );
  }, [notifications, storage]);

  async function handlePress(): Promise<void> {
    await notifications.openExactAlarmSettings?.().catch(() => links.openSettings());
    setIsVisible(false);
    await storage.write(STORAGE_KEY, 'true');
  }

  if (!isVisible) return null;
  return (
    <Notice
      icon="clock"
      message="Reminders can come an hour late unless you allow “Alarms & reminders”."
      action={{ label: 'Open Settings', onPress: handlePress }}
    />
  );
}
