import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { useNavigate } from '../../../navigation/useNavigate';
import type { SmartHomeConfig } from '../../../services/smartHome/store';
import { useSmartHomeConfig } from '../hooks/useSmartHomeConfig';

/** Renders `children` once this phone is connected, and otherwise a loading, error or connect screen. */
export function ConfigGate({ children }: { children: (config: SmartHomeConfig) => ReactElement }): ReactElement {
  const { config, hasLoadFailed, reload } = useSmartHomeConfig();
  const { open } = useNavigate();
  if (config) return children(config);

  return (
    <Screen
      title="Smart home"
      footer={
        config === null && (
          <Button icon="link" label="Connect Home Assistant" onPress={() => open({ name: 'SmartHomeForm' })} />
        )
      }
    >
      {config === null && (
        <EmptyState
          icon="home"
          message="Control your lights, blinds and scenes through Home Assistant. Each of you connects your own phone."
        />
      )}
      {config === undefined && !hasLoadFailed && <Skeleton />}
      {config === undefined && hasLoadFailed && (
        <EmptyState
          icon="alert-circle"
          message="Your saved connection couldn’t be read."
          action={{ label: 'Try again', onPress: reload }}
        />
      )}
    </Screen>
  );
}
