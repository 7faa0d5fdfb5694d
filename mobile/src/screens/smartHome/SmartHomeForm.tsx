import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { usePorts } from '../../context/PortsContext';
import { useToast } from '../../context/ToastContext';
import { connectServer } from '../../services/smartHome/connection';
import { getErrorCode } from '../../services/smartHome/errors';
import { setCachedEntities } from './hooks/entityCache';
import { useSmartHomeConfig } from './hooks/useSmartHomeConfig';
import { connectFormSchema } from './rules/connectForm';
import { getErrorText } from './rules/messages';

export function SmartHomeForm(): ReactElement {
  const ports = usePorts();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { config } = useSmartHomeConfig();

  const form = useSchemaForm({
    schema: connectFormSchema,
    defaults: { address: config?.baseUrl ?? '', token: '' },
    onSubmit: ({ address, token }) => handleConnect(address.baseUrls, token),
  });

  async function handleConnect(baseUrls: readonly string[], token: string): Promise<void> {
    try {
      setCachedEntities(queryClient, await connectServer(ports, baseUrls, token));
      showToast('Connected to Home Assistant');
    } catch (error) {
      const code = getErrorCode(error);
      if (code === null) throw new Error('The connection couldn’t be saved. Try again.', { cause: error });
      const { title, advice } = getErrorText(code);
      form.setError(code === 'tokenRejected' ? 'token' : 'address', { message: `${title}. ${advice}` });
    }
  }

  async function handlePaste(): Promise<void> {
    form.setValue('token', await ports.clipboard.paste(), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <FormScreen form={form} title="Connect Home Assistant" saveLabel="Test and connect">
      <TextField
        control={form.control}
        name="address"
        label="Server address"
        hint="Paste the address at which you open Home Assistant."
        placeholder="homeassistant.local:8123"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('token')}
      />
      <TextField
        control={form.control}
        name="token"
        label="Access token"
        hint="It stays on this phone."
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void form.submit()}
        trailing={<IconButton icon="clipboard" tone="accent" label="Paste token" onPress={handlePaste} />}
      />
      <Card icon="key" title="Where to get a token">
        <Text variant="caption">1. In Home Assistant, tap your name, then Security.</Text>
        <Text variant="caption">2. Under “Long-lived access tokens”, create one.</Text>
        <Text variant="caption">3. Copy it and paste it here.</Text>
      </Card>
    </FormScreen>
  );
}
