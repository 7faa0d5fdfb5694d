import type { ReactElement } from 'react';
import { CardCarousel } from '../../../components/CardCarousel';
import { TodayCard } from '../../../components/TodayCard';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { usePlantList } from '../hooks/usePlantList';
import { PlantSummary } from './PlantSummary';
import { PlantTile } from './PlantTile';

export function PlantsTodayCard(): ReactElement | null {
  const { statuses, todayStatuses, waterPlants } = usePlantList();
  const isLargeText = useIsLargeText();
  if (statuses.length === 0) return null;
  const [first] = todayStatuses;

  return (
    <TodayCard
      icon="droplet"
      title="Plants"
      linkLabel="All plants"
      destination={{ name: 'Plants' }}
      isEmpty={todayStatuses.length === 0}
      emptyMessage="None to water today"
    >
      {first && todayStatuses.length === 1 ? (
        <PlantSummary status={first} onWater={() => waterPlants([first])} />
      ) : (
        <CardCarousel
          label="plants"
          items={todayStatuses}
          columnCount={isLargeText ? 1 : 2}
          getKey={({ plant }) => plant.id}
          renderItem={(status) => <PlantTile status={status} onWater={() => waterPlants([status])} />}
        />
      )}
    </TodayCard>
  );
}
