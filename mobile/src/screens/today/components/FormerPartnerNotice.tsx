import { useEffect, useState, type ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { usePorts } from '../../../context/PortsContext';
import { usePeople } from '../../../hooks/usePeople';
import { useSyncStatus } from '../../../hooks/useSyncStatus';

const STORAGE_KEY = 'today.lastPartnerId';

/** Shows from the partner's departure until it is dismissed. `lastPartnerId` is stored, to cover a background sync. */
export function FormerPartnerNotice(): ReactElement | null {
  const { storage } = usePorts();
  const { partner, byId } = usePeople();
  const hasRoster = useSyncStatus(({ roster }) => roster !== null);
  const [lastPartnerId, setLastPartnerId] = useState<string | null>(null);
  const partnerId = partner?.id;

  // Storage errors are ignored here, because the replica already reports them.
  useEffect(() => {
    if (partnerId) storage.write(STORAGE_KEY, partnerId).catch(() => undefined);
    else storage.read(STORAGE_KEY).then(setLastPartnerId, () => undefined);
  }, [storage, partnerId]);

  async function handleDismiss(): Promise<void> {
    await storage.remove([STORAGE_KEY]).catch(() => undefined);
    setLastPartnerId(null);
  }

  const formerPartner = lastPartnerId && byId.get(lastPartnerId);
  if (partner || !hasRoster || !formerPartner) return null;
  return (
    <Notice
      icon="user-minus"
      message={`${formerPartner.displayName} is no longer in this household. Everything they added is still here.`}
      action={{ label: 'Dismiss', onPress: handleDismiss }}
    />
  );
}
