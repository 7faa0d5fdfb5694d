import { useState, type ReactElement } from 'react';
import { usePorts } from '../../context/PortsContext';
import type { InviteLink } from '../../services/session/inviteLink';
import type { Farewell } from '../../services/session/keyring';
import { findRecoveryDetails } from '../../services/session/recoveryCode';
import { CreateScreen } from './CreateScreen';
import { useCreateForm } from './hooks/useCreateForm';
import { useOpenedLink } from './hooks/useOpenedLink';
import { useRecoveryForm } from './hooks/useRecoveryForm';
import { JoinScreen } from './JoinScreen';
import { RecoverScreen } from './RecoverScreen';
import { RestoreScreen } from './RestoreScreen';
import { WelcomeScreen } from './WelcomeScreen';

interface FirstRunProps {
  farewell: Farewell | null;
  onInvite: (link: InviteLink) => void;
}

export function FirstRun({ farewell, onInvite }: FirstRunProps): ReactElement {
  const [step, setStep] = useState<'welcome' | 'create' | 'join' | 'recover' | 'restore'>('welcome');
  // The forms are owned here, so that going back keeps their values.
  const createForm = useCreateForm();
  const recoveryForm = useRecoveryForm(usePorts().defaultServerUrl);
  const goBack = (): void => setStep('welcome');

  // The system camera opens a recovery QR code as a link. Any app can send one, so it is never submitted automatically.
  useOpenedLink((url) => {
    const details = findRecoveryDetails(url);
    if (!details?.serverUrl) return;
    recoveryForm.reset({ code: details.code, serverUrl: details.serverUrl });
    setStep('recover');
  });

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
