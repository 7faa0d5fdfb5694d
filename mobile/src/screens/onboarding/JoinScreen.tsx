import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import type { InviteLink } from '../../services/session/inviteLink';
import { ScanOrPaste } from './components/ScanOrPaste';
import { StepPage } from './components/StepPage';
import { pastedInviteSchema } from './schemas';

interface JoinScreenProps {
  hint?: string;
  onBack: () => void;
  onInvite: (link: InviteLink) => void;
}

const DEFAULT_HINT = 'No invite yet? One of you creates the household, then chooses “Invite your partner” in Settings.';

export function JoinScreen({ hint = DEFAULT_HINT, onBack, onInvite }: JoinScreenProps): ReactElement {
  const { control, setValue, submit } = useSchemaForm({
    schema: pastedInviteSchema,
    defaults: { link: '' },
    onSubmit: ({ link }) => onInvite(link),
  });

  function handleText(text: string): Promise<void> {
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
      <ScanOrPaste
        pasteLabel="Paste link"
        scannerTitle="Scan their code"
        deniedHint="You can paste the link instead."
        onText={handleText}
      />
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
      <Notice message={hint} />
    </StepPage>
  );
}
