import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { useRecordsQuery } from '../../../hooks/useRecordsQuery';
import { isRecoveryCodeSaved, recoveryStatusKind } from '../../../services/session/recoveryStatus';
import { SettingRow } from './SettingRow';

const KINDS = [recoveryStatusKind];

export function RecoveryCard(): ReactElement {
  const isSaved = useRecordsQuery(KINDS, isRecoveryCodeSaved);
  return (
    <Card icon="key" title="Recovery" divided>
      <SettingRow title="Recovery code" value={isSaved ? 'Saved' : 'Not saved yet'} opens={{ name: 'RecoveryCode' }} />
      <SettingRow title="Move to a new phone" opens={{ name: 'MovePhone' }} />
    </Card>
  );
}
