import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Text } from '../../../components/Text';
import { themedStyles, useTheme } from '../../../theme';
import { opacities } from '../../../theme/measures';

interface PercentSliderProps {
  label: string;
  entityName: string;
  /** Null if the device does not report it. */
  percent: number | null;
  minPercent?: number;
  disabled: boolean;
  /** Called on release, not during the drag. */
  onChange: (percent: number) => void;
}

const MAX_PERCENT = 100;
const ACCESSIBILITY_STEP = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function PercentSlider({
  label,
  entityName,
  percent,
  minPercent = 0,
  disabled,
  onChange,
}: PercentSliderProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const [draggedPercent, setDraggedPercent] = useState<number | null>(null);
  const displayedPercent = draggedPercent ?? percent;

  function handleSlidingComplete(value: number): void {
    onChange(Math.round(value));
    // The optimistic `percent` arrives in the next task; clearing earlier would make the thumb jump back.
    setTimeout(() => setDraggedPercent(null));
  }

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const step = actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
    if (!disabled) onChange(Math.min(MAX_PERCENT, Math.max(minPercent, (percent ?? 0) + step)));
  }

  return (
    // The row is the accessibility element, because a screen reader's adjustment is not a completed slide.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={`${label} of ${entityName}`}
      aria-valuemin={minPercent}
      aria-valuemax={MAX_PERCENT}
      aria-valuenow={percent ?? minPercent}
      aria-valuetext={percent === null ? 'Not set' : `${percent}%`}
      aria-disabled={disabled}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.row}
    >
      <Text variant="caption" tone="muted" style={styles.label}>
        {label}
      </Text>
      <View aria-hidden style={[styles.track, disabled && { opacity: opacities.disabled }]}>
        <Slider
          value={displayedPercent ?? minPercent}
          minimumValue={minPercent}
          maximumValue={MAX_PERCENT}
          step={1}
          tapToSeek
          disabled={disabled}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.outline}
          thumbTintColor={colors.accent}
          onValueChange={(value) => setDraggedPercent(Math.round(value))}
          onSlidingComplete={handleSlidingComplete}
          style={styles.slider}
        />
      </View>
      <Text variant="label" style={styles.value}>
        {displayedPercent === null ? '–' : `${displayedPercent}%`}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ sizes, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: -spacing.xs },
  label: { minWidth: 66 },
  track: { flex: 1 },
  slider: { height: sizes.target },
  value: { minWidth: 38, textAlign: 'right' },
}));
