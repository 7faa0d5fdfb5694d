import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { useSessionState } from '../../../context/SessionContext';
import { useFilesStatus } from '../../../hooks/useFile';
import { useFormats } from '../../../hooks/useFormats';
import { useSyncNow } from '../../../hooks/useSyncNow';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { useTimeZone, useToday } from '../../../hooks/useToday';
import { MINUTE_MS } from '../../../utils/dates';
import { wallClockAt } from '../../../utils/zones';
import { backlogLines } from '../backlog';
import { SettingRow } from './SettingRow';

export function SyncCard(): ReactElement {
  const session = useSessionState();
  const { syncNow, isSyncing } = useSyncNow();
  const files = useFilesStatus(useShallow((status) => status));
  const edits = useSyncStatus(useShallow(({ unsent, refused, unreadable }) => ({ unsent, refused, unreadable })));

  return (
    <Card
      icon="refresh-cw"
      title="Sync"
      link={{ label: isSyncing ? 'Syncing…' : 'Sync now', onPress: syncNow }}
      divided
    >
      {session.stage === 'open' && (
        <SettingRow title="Server" subtitle={session.serverUrl} opens={{ name: 'Reconnect' }} />
      )}
      <LastSyncedRow />
      {backlogLines(edits, files).map((line) => (
        <Row key={line.title} {...line} />
      ))}
    </Card>
  );
}

function LastSyncedRow(): ReactElement {
  const formats = useFormats();
  const today = useToday();
  const zone = useTimeZone();
  const minute = useSyncStatus(({ syncedAt }) => syncedAt && syncedAt - (syncedAt % MINUTE_MS));
  const when = minute === null ? null : wallClockAt(minute, zone);

  return (
    <Row
      title="Last synced"
      value={when ? `${formats.day(when.date, today)}, ${formats.time(when.time)}` : 'Not yet'}
    />
  );
}
