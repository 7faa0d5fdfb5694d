import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Row';
import { StoredImage } from '../../../components/StoredImage';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useNavigate } from '../../../navigation/useNavigate';
import { formatPlantDetails } from '../rules/labels';
import type { PlantStatus } from '../rules/status';
import { WaterLevel } from './WaterLevel';

interface PlantSummaryProps {
  status: PlantStatus;
  highlighted?: boolean;
  onWater: () => void;
}

/** The content of a plant's `Card`. */
export function PlantSummary({ status, highlighted, onWater }: PlantSummaryProps): ReactElement {
  const { open } = useNavigate();
  const isLargeText = useIsLargeText();
  const { plant, isDue } = status;
  const waterButton = (
    <Button
      compact
      variant={isDue ? 'primary' : 'tinted'}
      icon="droplet"
      label="Watered"
      aria-label={`Watered ${plant.name}`}
      onPress={onWater}
    />
  );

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
      <WaterLevel status={status} />
      {isLargeText && waterButton}
    </>
  );
}
