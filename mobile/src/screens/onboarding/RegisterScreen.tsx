import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { useConfirm } from '../../context/ConfirmContext';
import { useSession } from '../../context/SessionContext';
import { serverLabel } from '../../services/session/serverAddress';
import { ServerField } from './components/ServerField';
import { StepPage } from './components/StepPage';
import { serverSchema } from './schemas';

export function RegisterScreen({ serverUrl, onBack }: { serverUrl: string; onBack: () => void }): ReactElement {
  const session = useSession();
  const confirm = useConfirm();
  const { control, failure, submit } = useSchemaForm({
    schema: serverSchema,
    defaults: { address: serverUrl },
    async onSubmit({ address }) {
      const isConfirmed = await confirm({
        title: 'Upload this phone’s copy?',
        message: `It becomes a new household on ${serverLabel(address)}. You and your partner will not see each other’s changes until they accept your new invite.`,
        confirmLabel: 'Upload',
      });
      if (isConfirmed) await session.registerAfresh(address);
    },
  });

  return (
    <StepPage
      title="Upload this phone’s copy"
      lead="Carry on from what this phone holds, on the same server or another."
      onBack={onBack}
      footer={
        <>
          {failure ? <Notice variant="error" message={failure} /> : null}
          <Button label="Upload household" onPress={submit} />
        </>
      }
    >
      <ServerField control={control} name="address" enterKeyHint="go" onSubmitEditing={() => void submit()} />
      <Card divided>
        <Row icon="upload-cloud" title="Everything here is uploaded" subtitle="Encrypted, with you as the owner." />
        <Row icon="user-plus" title="Then invite your partner again" subtitle="Their phone’s changes are merged in." />
        <Row icon="key" title="Save a new recovery code" subtitle="The old one will not open this copy." />
      </Card>
    </StepPage>
  );
}
