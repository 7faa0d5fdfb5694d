import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { QrCode } from '../../components/QrCode';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFilesStatus } from '../../hooks/useFile';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { createRecoveryLink } from '../../services/session/recoveryCode';
import { counted } from '../../utils/text';
import { CodeGroups } from './components/CodeGroups';
import { RevealButton } from './components/RevealButton';
import { SignedOutPage } from './components/SignedOutPage';
import { useRevealedCode } from './hooks/useRevealedCode';

export function MovePhoneScreen(): ReactElement {
  const code = useRevealedCode();
  const [isTextShown, setIsTextShown] = useState(false);
  const isUnauthorized = useSyncStatus(({ outcome }) => outcome === 'unauthorized');
  const [wasAuthorized] = useState(!isUnauthorized);
  const { credentials } = code;
  if (isUnauthorized) return <SignedOutPage hasMoved={wasAuthorized} />;

  return (
    <Screen
      title="New phone"
      footer={
        credentials ? (
          <Button
            variant="tinted"
            label={isTextShown ? 'Scan it instead' : 'Type it instead'}
            onPress={() => setIsTextShown(!isTextShown)}
          />
        ) : (
          <RevealButton label="Show QR code" code={code} />
        )
      }
    >
      <MoveStatus />
      {credentials && (
        <Card>
          {isTextShown ? (
            <CodeGroups {...credentials} />
          ) : (
            <QrCode label="Recovery QR code" value={createRecoveryLink(credentials)} />
          )}
          <Text variant="caption" tone="muted" centered>
            This is your recovery code. Show it only to your own phone.
          </Text>
        </Card>
      )}
      <Card divided>
        <Row icon="smartphone" title="Open Twofold on the new phone" subtitle="Choose “I already use Twofold”." />
        <Row icon="maximize" title="Scan the code" subtitle="Your household and files come across." />
        <Row icon="log-out" title="This phone is signed out" subtitle="Your partner’s carries on as before." />
      </Card>
    </Screen>
  );
}

function MoveStatus(): ReactElement {
  const { syncNow, isSyncing } = useSyncNow();
  const unsentCount = useSyncStatus(({ unsent }) => unsent) + useFilesStatus(({ toUpload }) => toUpload);

  if (unsentCount > 0) {
    return (
      <Notice
        icon="alert-triangle"
        message={`${counted(unsentCount, 'change or file has', 'changes or files have')} not synced, and would stay behind.`}
        action={{ label: isSyncing ? 'Syncing…' : 'Sync now', onPress: syncNow }}
      />
    );
  }
  return <Notice variant="success" message="Everything on this phone has synced." />;
}
