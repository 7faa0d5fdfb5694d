import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { OptionSheet } from '../../components/OptionSheet';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useConfirm } from '../../context/ConfirmContext';
import { usePorts } from '../../context/PortsContext';
import { useToast } from '../../context/ToastContext';
import { useNavigate } from '../../navigation/useNavigate';
import { getFavouriteLight, getSmartHomeStore, type SmartHomeConfig } from '../../services/smartHome/store';
import { ConfigGate } from './components/ConfigGate';
import { ENTITIES_QUERY_KEY } from './hooks/entityCache';
import { useFavouriteEdits } from './hooks/useFavouriteEdits';

export function SmartHomeSettingsScreen(): ReactElement {
  const store = getSmartHomeStore(usePorts());
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const { open, back } = useNavigate();

  async function handleDisconnect(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Disconnect Home Assistant?',
      message: 'The token and your favourites are removed from this phone. Nothing changes in Home Assistant.',
      confirmLabel: 'Disconnect',
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await store.clear();
      queryClient.removeQueries({ queryKey: ENTITIES_QUERY_KEY });
      back();
    } catch {
      showToast('Couldn’t disconnect. Try again.');
    }
  }

  return (
    <ConfigGate>
      {(config) => (
        <Screen title="Home Assistant">
          <Card divided>
            <Row
              icon="link"
              title="Connection"
              subtitle={config.baseUrl}
              value="Change"
              onPress={() => open({ name: 'SmartHomeForm' })}
            />
            <FavouriteLightRow config={config} />
          </Card>
          <Text variant="caption" tone="muted">
            The address, the token and your favourites stay on this phone. Twofold talks to Home Assistant directly.
          </Text>
          <Button variant="danger" icon="log-out" label="Disconnect" onPress={handleDisconnect} />
        </Screen>
      )}
    </ConfigGate>
  );
}

function FavouriteLightRow({ config }: { config: SmartHomeConfig }): ReactElement {
  const { setFavouriteLight } = useFavouriteEdits();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const lights = config.favourites.filter(({ domain }) => domain === 'light');
  const favouriteLight = getFavouriteLight(config);

  function handleChange(entityId: string): void {
    const light = lights.find(({ id }) => id === entityId);
    if (light) setFavouriteLight(light);
  }

  if (!favouriteLight) {
    return <Row icon="star" title="Favourite light" subtitle="Star a light to switch it without opening Twofold." />;
  }
  return (
    <>
      <Row
        icon="star"
        title="Favourite light"
        subtitle="For your phone’s quick controls"
        value={favouriteLight.name}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Favourite light"
          options={lights.map(({ id, name }) => ({ value: id, label: name }))}
          value={favouriteLight.id}
          onChange={handleChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
