import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { findRecoveryDetails } from '../../services/session/recoveryCode';
import { ScanOrPaste } from './components/ScanOrPaste';
import { ServerField } from './components/ServerField';
import { StepPage } from './components/StepPage';
import type { RecoveryForm } from './hooks/useRecoveryForm';

export function RecoverScreen({ form, onBack }: { form: RecoveryForm; onBack: () => void }): ReactElement {
  const { control, failure, setValue, submit } = form;
  const { isSubmitting } = useFormState({ control });

  // Without an address in `text`, the user confirms the prefilled one before anything is sent to it.
  async function handleText(text: string): Promise<void> {
    const details = findRecoveryDetails(text);
    setValue('code', details?.code ?? text, { shouldValidate: true });
    if (!details?.serverUrl) return;
    setValue('serverUrl', details.serverUrl);
    await submit();
  }

  return (
    <StepPage
      title="Welcome back"
      lead="Scan “Move to a new phone” in your old phone’s Settings, or enter the recovery code that you saved."
      onBack={onBack}
      footer={
        <>
          {failure ? <Notice variant="error" message={failure} /> : null}
          <Button label="Recover my household" busy={isSubmitting} onPress={submit} />
        </>
      }
    >
      <ScanOrPaste
        pasteLabel="Paste code"
        scannerTitle="Scan your code"
        deniedHint="You can type the code instead."
        onText={handleText}
      />
      <TextField
        control={control}
        name="code"
        label="Recovery code"
        hint="Seven groups of five. Capitals, spaces and dashes don’t matter."
        multiline
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <ServerField control={control} name="serverUrl" enterKeyHint="go" onSubmitEditing={() => void submit()} />
      <Notice message="Any other phone of yours is signed out. Your partner’s carries on as before." />
    </StepPage>
  );
}
