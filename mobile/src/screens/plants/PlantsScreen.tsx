import { memo, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button, type Action } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { PlantCards } from './components/PlantCards';
import { usePlantList } from './hooks/usePlantList';
import type { WaterPlants } from './hooks/useWaterPlants';
import type { PlantStatus } from './rules/status';

export function PlantsScreen({ route: { params } }: ScreenProps<'Plants'>): ReactElement {
  const { statuses, waterPlants } = usePlantList();
  return <PlantsView statuses={statuses} highlightId={params?.highlightId} onWater={waterPlants} />;
}

interface PlantsViewProps {
  statuses: readonly PlantStatus[];
  highlightId: string | undefined;
  onWater: WaterPlants;
}

const PlantsView = memo(function PlantsView({ statuses, highlightId, onWater }: PlantsViewProps): ReactElement {
  const selectPlants = useShallow((all: readonly PlantStatus[]) => all.map(({ plant }) => plant));
  const plants = selectPlants(statuses);
  const { open } = useNavigate();
  const dueStatuses = statuses.filter(({ isDue }) => isDue);
  const addAction: Action = { icon: 'plus', label: 'Add plant', onPress: () => open({ name: 'PlantForm' }) };

  if (statuses.length === 0) {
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
            <Button variant="tinted" icon="droplet" label="Water all due" onPress={() => onWater(dueStatuses)} />
          )}
          <Button {...addAction} />
        </Columns>
      }
    >
      <PlantCards plants={plants} highlightId={highlightId} onWater={onWater} />
    </Screen>
  );
});
