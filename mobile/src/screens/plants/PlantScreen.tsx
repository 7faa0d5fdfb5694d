import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen';
import { NotificationPermissionHint } from '../../components/NotificationPermissionHint';
import { Screen } from '../../components/Screen';
import { StoredImage } from '../../components/StoredImage';
import { Text } from '../../components/Text';
import { useRecord, useRecordsWhere } from '../../hooks/useRecords';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { WateringHistory } from './components/WateringHistory';
import { WaterLevel } from './components/WaterLevel';
import { useWaterPlants } from './hooks/useWaterPlants';
import { plantKind, wateringLogsByPlant } from './kinds';
import { formatPlantDetails } from './rules/labels';
import { getPlantStatus } from './rules/status';

export function PlantScreen({ route: { params } }: ScreenProps<'Plant'>): ReactElement {
  const plant = useRecord(plantKind, params.plantId);
  const logs = useRecordsWhere(wateringLogsByPlant, params.plantId);
  const today = useToday();
  const waterPlants = useWaterPlants();
  const { open } = useNavigate();

  if (!plant) {
    const action = { label: 'See all plants', onPress: () => open({ name: 'Plants' }) };
    return <DeletedRecordScreen title="Plant" noun="plant" action={action} />;
  }

  const status = getPlantStatus(plant, logs, today);
  return (
    <Screen
      title="Plant"
      footer={
        <Columns>
          <Button variant="tinted" icon="edit-2" label="Edit" onPress={() => open({ name: 'PlantForm', params })} />
          <Button icon="droplet" label="Watered" onPress={() => waterPlants([status])} />
        </Columns>
      }
    >
      {plant.photoId !== null && <StoredImage fileId={plant.photoId} label={`Photo of ${plant.name}`} shape="banner" />}
      <Card variant="gradient">
        <Text role="heading" aria-level={2} variant="title">
          {plant.name}
        </Text>
        <Text tone="muted">{formatPlantDetails(plant)}</Text>
        <WaterLevel plant={plant} />
      </Card>
      <NotificationPermissionHint />
      {plant.note !== null && (
        <Card icon="file-text" title="Care notes">
          <Text selectable>{plant.note}</Text>
        </Card>
      )}
      <WateringHistory status={status} />
    </Screen>
  );
}
