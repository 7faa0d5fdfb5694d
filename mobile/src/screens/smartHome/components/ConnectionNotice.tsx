import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Columns } from '../../../components/Columns';
import { Text } from '../../../components/Text';
import { usePorts } from '../../../context/PortsContext';
import { useToast } from '../../../context/ToastContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useNavigate } from '../../../navigation/useNavigate';
import { retryConnection } from '../../../services/smartHome/connection';
import { getErrorCode, type SmartHomeErrorCode } from '../../../services/smartHome/errors';
import { setCachedEntities } from '../hooks/entityCache';
import { getErrorText } from '../rules/messages';

export function ConnectionNotice({ errorCode }: { errorCode: SmartHomeErrorCode }): ReactElement {
  const ports = usePorts();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const { open } = useNavigate();
  const { title, advice } = getErrorText(errorCode);
  useAnnouncement(title);

  async function handleRetry(): Promise<void> {
    try {
      setCachedEntities(queryClient, await retryConnection(ports));
    } catch (error) {
      showToast(getErrorText(getErrorCode(error) ?? 'unreachable').title);
    }
  }

  return (
    <Card variant="gradient" icon={errorCode === 'unreachable' ? 'wifi-off' : 'alert-circle'} title={title}>
      <Text variant="caption">{advice}</Text>
      <Columns>
        <Button compact variant="tinted" label="Try again" onPress={handleRetry} />
        {errorCode === 'tokenRejected' && (
          <Button compact label="New token" onPress={() => open({ name: 'SmartHomeForm' })} />
        )}
      </Columns>
    </Card>
  );
}
