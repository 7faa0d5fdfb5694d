import { useState, type ReactElement } from 'react';
import { usePorts } from '../../context/PortsContext';
import type { InviteLink } from '../../services/session/inviteLink';
import type { Farewell } from '../../services/session/keyring';
import type { RecoveryCredentials } from '../../services/session/recoveryCode';
import { CreateScreen } from './CreateScreen';
import { useCreateForm } from './hooks/useCreateForm';
import { useRecoveryForm } from './hooks/useRecoveryForm';
import { JoinScreen } from './JoinScreen';
import { RecoverScreen } from './RecoverScreen';
import { RestoreScreen } from './RestoreScreen';
import { WelcomeScreen } from './WelcomeScreen';

type Step = 'welcome' | 'create' | 'join' | 'recover' | 'restore';

interface FirstRunProps {
  farewell: Farewell | null;
  /** Read once: starts at the recovery step with these values. */
  recovery: RecoveryCredentials | null;
  onInvite: (link: InviteLink) => void;
}

export function FirstRun({ farewell, recovery, onInvite }: FirstRunProps): ReactElement {
  const { defaultServerUrl } = usePorts();
  const [step, setStep] = useState<Step>(recovery ? 'recover' : 'welcome');
  // The forms are owned here, so that going back keeps their values.
  const createForm = useCreateForm();
  const recoveryForm = useRecoveryForm(recovery ?? { code: '', serverUrl: defaultServerUrl });
  const goBack = (): void => setStep('welcome');

  if (step === 'create') return <CreateScreen form={createForm} onBack={goBack} />;
  if (step === 'join') return <JoinScreen onBack={goBack} onInvite={onInvite} />;
  if (step === 'recover') return <RecoverScreen form={recoveryForm} onBack={goBack} />;
  if (step === 'restore') return <RestoreScreen onBack={goBack} />;
  return (
    <WelcomeScreen
      farewell={farewell}
      onCreate={() => setStep('create')}
      onJoin={() => setStep('join')}
      onRecover={() => setStep('recover')}
      onRestore={() => setStep('restore')}
    />
  );
}
