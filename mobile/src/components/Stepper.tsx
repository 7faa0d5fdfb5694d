import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface StepperProps {
  /** Names the buttons: "Increase servings". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** Writes the value with its unit. */
  format?: (value: number) => string;
}

export function Stepper({ label, value, min, max, onChange, format = String }: StepperProps): ReactElement {
  const styles = useStyles();
  const subject = label.toLowerCase();
  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <IconButton
        variant="tinted"
        icon="minus"
        label={`Decrease ${subject}`}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text aria-live="polite" variant="strong" centered style={styles.value}>
        {format(value)}
      </Text>
      <IconButton
        variant="tinted"
        icon="plus"
        label={`Increase ${subject}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ sizes, spacing }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { minWidth: sizes.target, flexGrow: 1 },
}));
