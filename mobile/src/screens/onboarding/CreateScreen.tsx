import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../components/Button';
import { ColorField } from '../../components/form/ColorField';
import { TextField } from '../../components/form/TextField';
import { Notice } from '../../components/Notice';
import { ServerCheck } from './components/ServerCheck';
import { StepPage } from './components/StepPage';
import type { CreateForm } from './hooks/useCreateForm';

export function CreateScreen({ form, onBack }: { form: CreateForm; onBack: () => void }): ReactElement {
  const { control, failure, setFocus, submit } = form;
  const server = useController({ control, name: 'serverUrl' });
  const problem = failure ?? server.fieldState.error?.message;

  return (
    <StepPage
      title="Set up your household"
      lead="You can invite your partner afterwards."
      onBack={onBack}
      footer={
        <>
          {problem ? <Notice variant="error" message={problem} /> : null}
          <Button label="Create household" onPress={submit} />
        </>
      }
    >
      <TextField
        control={control}
        name="householdName"
        label="Household name"
        placeholder="Our home"
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('displayName')}
      />
      <TextField
        control={control}
        name="displayName"
        label="Your name"
        autoCapitalize="words"
        autoComplete="given-name"
      />
      <ColorField control={control} name="color" label="Your colour" />
      <ServerCheck serverUrl={server.field.value} onChange={server.field.onChange} />
    </StepPage>
  );
}
