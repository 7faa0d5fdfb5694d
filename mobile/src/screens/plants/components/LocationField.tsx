import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { TextField } from '../../../components/form/TextField';
import { useAllRecords } from '../../../hooks/useRecords';
import { themedStyles } from '../../../theme';
import type { PlantValues } from '../hooks/usePlantForm';
import { plantKind } from '../kinds';
import { suggestLocations } from '../rules/locations';

export function LocationField({ control }: { control: Control<PlantValues, unknown, unknown> }): ReactElement {
  const styles = useStyles();
  const plants = useAllRecords(plantKind);
  const { field } = useController({ control, name: 'location' });

  return (
    <View style={styles.container}>
      <TextField control={control} name="location" label="Location" placeholder="Optional" returnKeyType="done" />
      <View style={styles.suggestions}>
        {suggestLocations(plants, field.value ?? '').map((location) => (
          <Chip key={location} label={location} onPress={() => field.onChange(location)} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  container: { gap: spacing.xs },
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
