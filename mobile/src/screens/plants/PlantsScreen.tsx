import type { ReactElement } from 'react';
import { Button, type Action } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { EmptyState } from '../../components/EmptyState';
import { ItemList } from '../../components/ItemList';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { PlantSummary } from './components/PlantSummary';
import { usePlantList } from './hooks/usePlantList';
import type { PlantStatus } from './rules/status';

const getKey = ({ plant }: PlantStatus): string => plant.id;

export function PlantsScreen({ route: { params } }: ScreenProps<'Plants'>): ReactElement {
  const { statuses, waterPlants } = usePlantList();
  const { open } = useNavigate();
  const dueStatuses = statuses.filter(({ isDue }) => isDue);
  const addAction: Action = { icon: 'plus', label: 'Add plant', onPress: () => open({ name: 'PlantForm' }) };

  if (statuses.length === 0) {
    return (
      <Screen title="Plants">
        <EmptyState
          icon="droplet"
          message="Add a plant, and you’ll both know when it needs water."
          action={addAction}
        />
      </Screen>
    );
  }

  return (
    <Screen
      title="Plants"
      scroll={false}
      footer={
        <Columns>
          {dueStatuses.length > 1 && (
            <Button variant="tinted" icon="droplet" label="Water all due" onPress={() => waterPlants(dueStatuses)} />
          )}
          <Button {...addAction} />
        </Columns>
      }
    >
      <ItemList
        items={statuses}
        keyOf={getKey}
        highlightKey={params?.highlightId}
        renderItem={(status, highlighted) => (
          <Card>
            <PlantSummary status={status} highlighted={highlighted} onWater={() => waterPlants([status])} />
          </Card>
        )}
      />
    </Screen>
  );
}
