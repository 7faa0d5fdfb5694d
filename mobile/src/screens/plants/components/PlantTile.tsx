import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { StoredImage } from '../../../components/StoredImage';
import { Text } from '../../../components/Text';
import { useToday } from '../../../hooks/useToday';
import { themedStyles } from '../../../theme';
import { usePlantStatus } from '../hooks/usePlantStatus';
import type { WaterPlants } from '../hooks/useWaterPlants';
import type { Plant } from '../kinds';
import { formatDueDate } from '../rules/labels';

interface PlantTileProps {
  plant: Plant;
  onWater: WaterPlants;
}

/** A half-width item of the carousel on Today. */
export const PlantTile = memo(function PlantTile({ plant, onWater }: PlantTileProps): ReactElement {
  const styles = useStyles();
  const today = useToday();
  const status = usePlantStatus(plant, today);
  const { dueDate, isDue } = status;

  return (
    <View style={styles.tile}>
      <View style={styles.header}>
        <StoredImage fileId={plant.photoId} label={`Photo of ${plant.name}`} icon="feather" iconTone="done" />
        <View style={styles.text}>
          <Text variant="strong" numberOfLines={1}>
            {plant.name}
          </Text>
          <Text variant="caption" tone={dueDate < today ? 'danger' : 'muted'}>
            {formatDueDate(dueDate, today)}
          </Text>
        </View>
      </View>
      <Button
        compact
        variant={isDue ? 'primary' : 'tinted'}
        icon={isDue ? 'droplet' : 'check'}
        label="Watered"
        aria-label={`Watered ${plant.name}`}
        onPress={() => onWater([status])}
      />
    </View>
  );
});

const useStyles = themedStyles(({ spacing }) => ({
  tile: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm },
  header: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, justifyContent: 'center' },
}));
