import { memo, type ReactElement } from 'react';
import { CardCarousel } from '../../../components/CardCarousel';
import { TodayCard } from '../../../components/TodayCard';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { usePlantList } from '../hooks/usePlantList';
import type { WaterPlants } from '../hooks/useWaterPlants';
import type { Plant } from '../kinds';
import { PlantSummary } from './PlantSummary';
import { PlantTile } from './PlantTile';

export function PlantsTodayCard(): ReactElement | null {
  const { plants, todayPlants, waterPlants } = usePlantList();
  return plants.length > 0 ? <DuePlantsCard plants={todayPlants} onWater={waterPlants} /> : null;
}

interface DuePlantsCardProps {
  plants: readonly Plant[];
  onWater: WaterPlants;
}

const DuePlantsCard = memo(function DuePlantsCard({ plants, onWater }: DuePlantsCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const [first] = plants;

  return (
    <TodayCard
      icon="droplet"
      title="Plants"
      linkLabel="All plants"
      destination={{ name: 'Plants' }}
      isEmpty={plants.length === 0}
      emptyMessage="None to water today"
    >
      {first && plants.length === 1 ? (
        <PlantSummary plant={first} onWater={onWater} />
      ) : (
        <CardCarousel
          label="plants"
          items={plants}
          columnCount={isLargeText ? 1 : 2}
          getKey={({ id }) => id}
          renderItem={(plant) => <PlantTile plant={plant} onWater={onWater} />}
        />
      )}
    </TodayCard>
  );
});
