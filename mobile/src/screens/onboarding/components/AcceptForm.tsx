import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ColorField } from '../../../components/form/ColorField';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Notice } from '../../../components/Notice';
import { useConfirm, type Question } from '../../../context/ConfirmContext';
import { useSession, useSessionState } from '../../../context/SessionContext';
import { memberKind } from '../../../services/household/kinds';
import type { Invitation } from '../../../services/session/invitation';
import { getIdentity } from '../../../services/session/reconnection';
import { chooseDefaultColor } from '../defaultColor';
import { profileSchema } from '../schemas';
import { ExportStep } from './ExportStep';
import { InviterCard } from './InviterCard';
import { StepPage } from './StepPage';

interface AcceptFormProps {
  invitation: Invitation;
  /** The phone holds a household with something in it. */
  isReplacing: boolean;
  onClose: () => void;
}

const REPLACE: Question = {
  title: 'Replace your household?',
  message: 'The household on this phone and everything in it will be erased for good. Nothing is carried over.',
  confirmLabel: 'Replace and join',
  destructive: true,
};

export function AcceptForm({ invitation, isReplacing, onClose }: AcceptFormProps): ReactElement {
  const { householdName, inviter, invitee } = invitation;
  const session = useSession();
  const state = useSessionState();
  const confirm = useConfirm();
  const [isExporting, setIsExporting] = useState(false);
  const home = state.stage === 'open' ? state.home : undefined;
  const me = invitee ?? home?.records.get(memberKind, home.records.memberId);

  const { control, failure, submit } = useSchemaForm({
    schema: profileSchema,
    defaults: {
      displayName: me?.displayName ?? '',
      color: chooseDefaultColor(invitation, me?.color),
    },
    async onSubmit(profile) {
      const alternative = getIdentity(state)
        ? { label: 'Export first', onPress: () => setIsExporting(true) }
        : undefined;
      if (!isReplacing || (await confirm({ ...REPLACE, alternative }))) await session.join(invitation, profile);
    },
  });

  if (isExporting) return <ExportStep onBack={() => setIsExporting(false)} />;

  return (
    <StepPage
      title={`Join ${householdName}`}
      lead="You will both see and change everything in it."
      onBack={onClose}
      footer={
        <>
          {failure ? <Notice variant="error" message={failure} /> : null}
          <Button label="Accept invite" onPress={submit} />
        </>
      }
    >
      <InviterCard invitation={invitation} />
      {invitee && (
        <Notice
          icon="user-check"
          message={`You come back as ${invitee.displayName}, with your tasks, events and expenses. Not you? Ask for a new invite.`}
        />
      )}
      <TextField
        control={control}
        name="displayName"
        label="Your name"
        autoCapitalize="words"
        autoComplete="given-name"
      />
      <ColorField control={control} name="color" label="Your colour" taken={inviter.color} />
      {isReplacing && (
        <Notice icon="alert-triangle" message="Accepting replaces the household that is on this phone now." />
      )}
    </StepPage>
  );
}
