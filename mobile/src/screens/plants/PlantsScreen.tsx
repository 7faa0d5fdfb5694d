import type { ReactElement } from 'react';
import { Button, type Action } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { PlantCards } from './components/PlantCards';
import { usePlantList } from './hooks/usePlantList';

export function PlantsScreen({ route: { params } }: ScreenProps<'Plants'>): ReactElement {
  const { plants, dueStatuses, waterPlants } = usePlantList();
  const { open } = useNavigate();
  const addAction: Action = { icon: 'plus', label: 'Add plant', onPress: () => open({ name: 'PlantForm' }) };

  if (plants.length === 0) {
    return (
      <Screen title="Plants" footer={<Button {...addAction} />}>
        <EmptyState icon="droplet" message="Add a plant, and you’ll both know when it needs water." />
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
      <PlantCards plants={plants} highlightId={params?.highlightId} onWater={waterPlants} />
    </Screen>
  );
}
