import { useState, type ReactElement } from 'react';
import type { InviteLink } from '../../services/session/inviteLink';
import type { Farewell } from '../../services/session/keyring';
import { CreateScreen } from './CreateScreen';
import { useCreateForm } from './hooks/useCreateForm';
import { JoinScreen } from './JoinScreen';
import { WelcomeScreen } from './WelcomeScreen';

interface FirstRunProps {
  farewell: Farewell | null;
  onInvite: (link: InviteLink) => void;
}

export function FirstRun({ farewell, onInvite }: FirstRunProps): ReactElement {
  const [step, setStep] = useState<'welcome' | 'create' | 'join'>('welcome');
  // It lives here, so that going back keeps what was typed.
  const createForm = useCreateForm();
  const goBack = (): void => setStep('welcome');

  if (step === 'create') return <CreateScreen form={createForm} onBack={goBack} />;
  if (step === 'join') return <JoinScreen onBack={goBack} onInvite={onInvite} />;
  return <WelcomeScreen farewell={farewell} onCreate={() => setStep('create')} onJoin={() => setStep('join')} />;
}
