import { memo, type ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { ItemList } from '../../../components/ItemList';
import type { WaterPlants } from '../hooks/useWaterPlants';
import type { Plant } from '../kinds';
import { PlantSummary, type PlantSummaryProps } from './PlantSummary';

interface PlantCardsProps {
  plants: readonly Plant[];
  highlightId: string | undefined;
  onWater: WaterPlants;
}

const getPlantId = ({ id }: Plant): string => id;

export const PlantCards = memo(function PlantCards({ plants, highlightId, onWater }: PlantCardsProps): ReactElement {
  return (
    <ItemList
      items={plants}
      keyOf={getPlantId}
      highlightKey={highlightId}
      renderItem={(plant, highlighted) => <PlantCard plant={plant} highlighted={highlighted} onWater={onWater} />}
    />
  );
});

const PlantCard = memo(function PlantCard(props: PlantSummaryProps): ReactElement {
  return (
    <Card>
      <PlantSummary {...props} />
    </Card>
  );
});
