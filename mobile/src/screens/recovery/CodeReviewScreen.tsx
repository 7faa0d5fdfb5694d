import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useHome } from '../../context/HomeContext';
import { useSession, useSessionState } from '../../context/SessionContext';
import { setRecoveryCodeSaved } from '../../services/session/recoveryStatus';
import { MessagePage, StepPage } from '../onboarding/exports';
import { CodeToSave } from './components/CodeToSave';

/** Asks instead of replacing the code on every recovery, which would invalidate the saved copy unannounced. */
export function CodeReviewScreen({ onPostpone }: { onPostpone: () => void }): ReactElement {
  const { records } = useHome();
  const session = useSession();
  const state = useSessionState();
  const replacement = useMutation({ mutationFn: async () => void (await session.createRecoveryCode()) });

  // A failed keychain write must not keep the user out of the household.
  const completeReview = (): Promise<void> => session.completeCodeReview().catch(onPostpone);

  function handleSaved(): Promise<void> {
    setRecoveryCodeSaved(records, true);
    return completeReview();
  }

  if (replacement.isSuccess && state.stage === 'open' && state.recoveryCode) {
    return (
      <StepPage
        title="Save your new code"
        lead="The old one no longer works."
        footer={<Button icon="check" label="I have saved it" onPress={handleSaved} />}
      >
        <CodeToSave serverUrl={state.serverUrl} code={state.recoveryCode} />
      </StepPage>
    );
  }
  return (
    <MessagePage
      icon="smartphone"
      title="Is your old phone lost or stolen?"
      message="It is signed out, but it still holds your recovery code, so whoever can unlock it could get back in. A new code stops that."
    >
      {replacement.error && <Notice variant="error" message={replacement.error.message} />}
      <Button label="Yes, replace my code" busy={replacement.isPending} onPress={() => replacement.mutate()} />
      {replacement.isError ? (
        <Button variant="tinted" label="Ask me next time" onPress={onPostpone} />
      ) : (
        <Button variant="tinted" label="No, keep my code" disabled={replacement.isPending} onPress={completeReview} />
      )}
    </MessagePage>
  );
}
