import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { usePeople } from '../../../hooks/usePeople';
import { useToday } from '../../../hooks/useToday';
import { themedStyles } from '../../../theme';
import { usePlantStatus } from '../hooks/usePlantStatus';
import type { Plant } from '../kinds';
import { formatPlantStatus } from '../rules/labels';
import { isWaterLow } from '../rules/status';

export function WaterLevel({ plant }: { plant: Plant }): ReactElement {
  const styles = useStyles();
  const people = usePeople();
  const today = useToday();
  const status = usePlantStatus(plant, today);
  const { level, dueDate } = status;

  return (
    <View style={styles.container}>
      <View style={styles.labels}>
        <Text variant="caption" tone={dueDate < today ? 'danger' : 'muted'} numberOfLines={2} style={styles.status}>
          {formatPlantStatus(status, today, people)}
        </Text>
        <Text variant="label">{`${Math.round(level * 100)}%`}</Text>
      </View>
      <ProgressBar label={`Water level of ${plant.name}`} value={level} tone={isWaterLow(level) ? 'danger' : 'water'} />
    </View>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  container: { gap: spacing.xs, paddingBottom: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  status: { flex: 1 },
}));
