import { memo, type ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { ItemList } from '../../../components/ItemList';
import { useRecordsWhere } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import type { WaterPlants } from '../hooks/useWaterPlants';
import { wateringLogsByPlant, type Plant } from '../kinds';
import { getPlantStatus } from '../rules/status';
import { PlantSummary } from './PlantSummary';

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

interface PlantCardProps {
  plant: Plant;
  highlighted: boolean;
  onWater: WaterPlants;
}

/** Subscribes to its own logs, so that a watering renders no other card. */
const PlantCard = memo(function PlantCard({ plant, highlighted, onWater }: PlantCardProps): ReactElement {
  const status = getPlantStatus(plant, useRecordsWhere(wateringLogsByPlant, plant.id), useToday());
  return (
    <Card>
      <PlantSummary status={status} highlighted={highlighted} onWater={() => onWater([status])} />
    </Card>
  );
});
