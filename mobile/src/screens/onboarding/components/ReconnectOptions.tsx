import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { useSessionState } from '../../../context/SessionContext';
import type { IconName } from '../../../theme';
import { EraseCopyButton } from './EraseCopyButton';
import { ReclaimButton } from './ReclaimButton';
import { StepPage } from './StepPage';

/** `moving`: the key has not been rejected, but the user wants another server. */
export type ReconnectReason = 'keysMissing' | 'unauthorized' | 'moving';
export type ReconnectMethod = 'code' | 'invite' | 'register';

interface ReconnectOptionsProps {
  reason: ReconnectReason;
  hasLocalData: boolean;
  onSelect: (method: ReconnectMethod) => void;
  onBack: () => void;
}

const HEADINGS: Record<ReconnectReason, { title: string; lead: string }> = {
  keysMissing: { title: 'Reconnect', lead: 'Choose how this phone gets its keys back.' },
  unauthorized: {
    title: 'Reconnect',
    lead: 'The server no longer knows this phone. Your recovery code may have been used on another, or the server restored from a backup.',
  },
  moving: {
    title: 'Change server',
    lead: 'To move, one of you uploads their copy and invites the other. If only the server’s address has changed, use your recovery code.',
  },
};

const OPTIONS: readonly { method: ReconnectMethod; icon: IconName; title: string; subtitle: string }[] = [
  { method: 'code', icon: 'key', title: 'Use a recovery code', subtitle: 'The one that you saved or printed' },
  { method: 'invite', icon: 'mail', title: 'Use an invite', subtitle: 'From your partner’s phone' },
  {
    method: 'register',
    icon: 'upload-cloud',
    title: 'Upload this phone’s copy',
    subtitle: 'To this server or another',
  },
];

export function ReconnectOptions({ reason, hasLocalData, onSelect, onBack }: ReconnectOptionsProps): ReactElement {
  const state = useSessionState();
  const options = OPTIONS.filter(({ method }) => hasLocalData || method !== 'register');
  const footer = reason === 'unauthorized' && state.stage === 'open' && (
    <>
      {state.recoveryCode !== null && <ReclaimButton serverUrl={state.serverUrl} code={state.recoveryCode} />}
      <EraseCopyButton />
    </>
  );

  return (
    <StepPage {...HEADINGS[reason]} onBack={onBack} footer={footer}>
      <Card divided>
        {options.map(({ method, ...row }) => (
          <Row
            key={method}
            {...row}
            trailing={<Icon name="chevron-right" size={18} tone="muted" />}
            onPress={() => onSelect(method)}
          />
        ))}
      </Card>
      {hasLocalData && (
        <Notice icon="shield" message="Everything on this phone is kept, including changes that have not synced." />
      )}
    </StepPage>
  );
}
