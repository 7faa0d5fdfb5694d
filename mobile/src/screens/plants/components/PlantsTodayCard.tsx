import { memo, type ReactElement } from 'react';
import { CardCarousel } from '../../../components/CardCarousel';
import { TodayCard } from '../../../components/TodayCard';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { usePlantList } from '../hooks/usePlantList';
import type { WaterPlants } from '../hooks/useWaterPlants';
import type { PlantStatus } from '../rules/status';
import { PlantSummary } from './PlantSummary';
import { PlantTile } from './PlantTile';

export function PlantsTodayCard(): ReactElement | null {
  const { statuses, todayStatuses, waterPlants } = usePlantList();
  return statuses.length > 0 ? <DuePlantsCard statuses={todayStatuses} onWater={waterPlants} /> : null;
}

interface DuePlantsCardProps {
  statuses: readonly PlantStatus[];
  onWater: WaterPlants;
}

const DuePlantsCard = memo(function DuePlantsCard({ statuses, onWater }: DuePlantsCardProps): ReactElement {
  const isLargeText = useIsLargeText();
  const [first] = statuses;

  return (
    <TodayCard
      icon="droplet"
      title="Plants"
      linkLabel="All plants"
      destination={{ name: 'Plants' }}
      isEmpty={statuses.length === 0}
      emptyMessage="None to water today"
    >
      {first && statuses.length === 1 ? (
        <PlantSummary status={first} onWater={() => onWater([first])} />
      ) : (
        <CardCarousel
          label="plants"
          items={statuses}
          columnCount={isLargeText ? 1 : 2}
          getKey={({ plant }) => plant.id}
          renderItem={(status) => <PlantTile status={status} onWater={() => onWater([status])} />}
        />
      )}
    </TodayCard>
  );
});
