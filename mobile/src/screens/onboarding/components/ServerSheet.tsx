import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { serverSchema } from '../schemas';
import { ServerField } from './ServerField';

interface ServerSheetProps {
  serverUrl: string;
  onChange: (serverUrl: string) => unknown;
  onClose: () => void;
}

export function ServerSheet({ serverUrl, onChange, onClose }: ServerSheetProps): ReactElement {
  const { control, failure, submit } = useSchemaForm({
    schema: serverSchema,
    defaults: { address: serverUrl },
    async onSubmit({ address }) {
      if (address !== serverUrl) await onChange(address);
      onClose();
    },
  });

  return (
    <Sheet title="Your server" onClose={onClose} footer={<Button label="Use this server" onPress={submit} />}>
      <ServerField
        control={control}
        name="address"
        hint="Whoever hosts your Twofold server can tell you. Your partner gets it with the invite."
        autoFocus
        selectTextOnFocus
        onSubmitEditing={() => void submit()}
      />
      {failure ? <Notice variant="error" message={failure} /> : null}
    </Sheet>
  );
}
