import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { useHome } from '../../context/HomeContext';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { hasArrived } from '../../services/session/arrival';
import type { Outcome } from '../../services/sync/syncer';
import { counted } from '../../utils/text';
import { MessagePage, type Message } from './components/MessagePage';
import { StartAfreshButton } from './components/StartAfreshButton';
import { ReconnectFlow } from './ReconnectFlow';

const HOLD_UPS: Partial<Record<Outcome, Message>> = {
  offline: {
    icon: 'cloud-off',
    title: 'Waiting for a connection',
    message: 'Your household is on its way to this phone. It carries on by itself once the server answers.',
  },
  unauthorized: {
    icon: 'key',
    title: 'The server does not know this phone',
    message: 'It no longer accepts this phone’s key, so your household cannot be fetched.',
  },
  cannotSave: {
    icon: 'hard-drive',
    title: 'This phone is out of space',
    message: 'Your household could not be saved here. Free some space, then try again.',
  },
  synced: {
    icon: 'refresh-cw',
    title: 'Your household has not arrived',
    message: 'Ask your partner to open Twofold while online, and make sure that this phone has the latest version.',
  },
};

export function FirstSyncScreen(): ReactElement {
  const home = useHome();
  const received = useSyncStatus((status) => status.received);
  const outcome = useSyncStatus((status) => status.outcome);
  const holdUp = outcome && !hasArrived(home) && HOLD_UPS[outcome];
  const [isReconnecting, setIsReconnecting] = useState(false);

  if (isReconnecting) return <ReconnectFlow reason="unauthorized" onClose={() => setIsReconnecting(false)} />;
  if (!holdUp) {
    const progress = received > 0 ? `${counted(received, 'entry', 'entries')} so far.` : 'This only takes a moment.';
    return <MessagePage title="Fetching your household" message={progress} />;
  }
  return (
    <MessagePage {...holdUp}>
      {outcome === 'unauthorized' ? (
        <Button label="Reconnect" onPress={() => setIsReconnecting(true)} />
      ) : (
        <Button label="Try again" onPress={() => home.syncer.sync()} />
      )}
      <StartAfreshButton loss="This phone will forget the household’s keys. Without your recovery code or a new invite, you lose it for good." />
    </MessagePage>
  );
}
