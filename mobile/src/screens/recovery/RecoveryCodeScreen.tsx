import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useConfirm, type Question } from '../../context/ConfirmContext';
import { useHome } from '../../context/HomeContext';
import { useSession } from '../../context/SessionContext';
import { useNavigate } from '../../navigation/useNavigate';
import { setRecoveryCodeSaved } from '../../services/session/recoveryStatus';
import { CodeToSave } from './components/CodeToSave';
import { RevealButton } from './components/RevealButton';
import { useRevealedCode } from './hooks/useRevealedCode';

const REPLACE_QUESTION: Question = {
  title: 'Replace this code?',
  message: 'Every saved or printed copy of it will stop working, so you will need to save the new one.',
  confirmLabel: 'Replace',
  destructive: true,
};

export function RecoveryCodeScreen(): ReactElement {
  const { records } = useHome();
  const { back } = useNavigate();
  const session = useSession();
  const confirm = useConfirm();
  const code = useRevealedCode();
  const replacement = useMutation({ mutationFn: async () => void (await session.createRecoveryCode()) });

  function handleSaved(): void {
    setRecoveryCodeSaved(records, true);
    back();
  }

  async function handleReplace(): Promise<void> {
    if (await confirm(REPLACE_QUESTION)) replacement.mutate();
  }

  return (
    <Screen
      title="Recovery code"
      footer={
        <>
          {replacement.error && <Notice variant="error" message={replacement.error.message} />}
          {code.credentials || replacement.isPending ? (
            <Button icon="check" label="I have saved it" busy={replacement.isPending} onPress={handleSaved} />
          ) : (
            <RevealButton label={code.hasCode ? 'Show my code' : 'Create my code'} code={code} />
          )}
        </>
      }
    >
      {code.credentials ? (
        <>
          <CodeToSave {...code.credentials} />
          <Button variant="plain" label="Replace this code" disabled={replacement.isPending} onPress={handleReplace} />
        </>
      ) : (
        <RecoveryIntroduction />
      )}
    </Screen>
  );
}

function RecoveryIntroduction(): ReactElement {
  return (
    <>
      <Card variant="gradient">
        <Row strong icon="key" title="Your spare key" subtitle="For the day this phone is lost, broken or replaced." />
      </Card>
      <Card divided>
        <Row icon="smartphone" title="It brings everything back" subtitle="Lists, plans, documents and your Today." />
        <Row icon="user" title="It is yours alone" subtitle="Your partner saves a code of their own." />
        <Row
          icon="lock"
          title="Nobody can reset it for you"
          subtitle="There is no account, and the server cannot read your data."
        />
      </Card>
    </>
  );
}
