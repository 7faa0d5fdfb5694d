import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { CodeScannerView } from '../../components/CodeScannerView';
import { Columns } from '../../components/Columns';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { usePorts } from '../../context/PortsContext';
import type { InviteLink } from '../../services/session/inviteLink';
import { StepPage } from './components/StepPage';
import { pastedInviteSchema } from './schemas';

interface JoinScreenProps {
  onBack: () => void;
  onInvite: (link: InviteLink) => void;
}

const QR_ONLY = ['qr'] as const;

export function JoinScreen({ onBack, onInvite }: JoinScreenProps): ReactElement {
  const { clipboard } = usePorts();
  const [isScanning, setIsScanning] = useState(false);
  const { control, setValue, submit } = useSchemaForm({
    schema: pastedInviteSchema,
    defaults: { link: '' },
    onSubmit: ({ link }) => onInvite(link),
  });

  function take(text: string): Promise<void> {
    setIsScanning(false);
    setValue('link', text);
    return submit();
  }

  return (
    <StepPage
      title="Join your partner"
      lead="Scan the code on their phone, or paste the link that they sent you."
      onBack={onBack}
      footer={<Button label="Continue" onPress={submit} />}
    >
      <Columns>
        <Button variant="tinted" icon="maximize" label="Scan code" onPress={() => setIsScanning(true)} />
        <Button variant="tinted" icon="clipboard" label="Paste link" onPress={() => clipboard.paste().then(take)} />
      </Columns>
      <TextField
        control={control}
        name="link"
        label="Invite link"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      <Notice message="No invite yet? One of you creates the household, then chooses “Invite your partner” in Settings." />
      <Sheet visible={isScanning} title="Scan their code" onClose={() => setIsScanning(false)}>
        <CodeScannerView
          symbologies={QR_ONLY}
          onScan={({ value }) => void take(value)}
          deniedHint="You can paste the link instead."
        />
      </Sheet>
    </StepPage>
  );
}
