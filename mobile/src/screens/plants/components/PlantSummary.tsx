import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { StoredImage } from '../../../components/StoredImage';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useToday } from '../../../hooks/useToday';
import { useNavigate } from '../../../navigation/useNavigate';
import { usePlantStatus } from '../hooks/usePlantStatus';
import type { WaterPlants } from '../hooks/useWaterPlants';
import type { Plant } from '../kinds';
import { formatPlantDetails } from '../rules/labels';
import { WaterLevel } from './WaterLevel';

export interface PlantSummaryProps {
  plant: Plant;
  highlighted?: boolean;
  onWater: WaterPlants;
}

/** The content of a plant's `Card`. Only the button and the level subscribe to its waterings. */
export function PlantSummary({ plant, highlighted, onWater }: PlantSummaryProps): ReactElement {
  const { open } = useNavigate();
  const isLargeText = useIsLargeText();
  const waterButton = <WaterButton plant={plant} onWater={onWater} />;

  return (
    <>
      <Row
        strong
        title={plant.name}
        subtitle={formatPlantDetails(plant)}
        highlighted={highlighted}
        leading={<StoredImage fileId={plant.photoId} label={`Photo of ${plant.name}`} icon="feather" iconTone="done" />}
        trailing={!isLargeText && waterButton}
        onPress={() => open({ name: 'Plant', params: { plantId: plant.id } })}
      />
      <WaterLevel plant={plant} />
      {isLargeText && waterButton}
    </>
  );
}

function WaterButton({ plant, onWater }: Omit<PlantSummaryProps, 'highlighted'>): ReactElement {
  const status = usePlantStatus(plant, useToday());
  return (
    <Button
      compact
      variant={status.isDue ? 'primary' : 'tinted'}
      icon="droplet"
      label="Watered"
      aria-label={`Watered ${plant.name}`}
      onPress={() => onWater([status])}
    />
  );
}
