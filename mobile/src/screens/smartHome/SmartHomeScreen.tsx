import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { ConfigGate } from './components/ConfigGate';
import { EntityList } from './components/EntityList';

export function SmartHomeScreen({ route: { params } }: ScreenProps<'SmartHome'>): ReactElement {
  const { open } = useNavigate();
  const settingsButton = (
    <IconButton icon="settings" label="Smart home settings" onPress={() => open({ name: 'SmartHomeSettings' })} />
  );

  return (
    <ConfigGate>
      {(config) => (
        <Screen title="Smart home" scroll={false} actions={settingsButton}>
          <EntityList config={config} highlightId={params?.highlightId} />
        </Screen>
      )}
    </ConfigGate>
  );
}
