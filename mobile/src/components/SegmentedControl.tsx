import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { themedStyles } from '../theme';
import type { Option, OptionValue } from './option';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends OptionValue> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: NoInfer<Value>) => void;
}

export function SegmentedControl<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const handleChange = useLatestCallback(onChange);

  // A screen that holds this control renders for much else, such as another month.
  return useMemo(
    () => (
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => handleChange(option.value)}
            style={[styles.target, isLargeText ? styles.contentWidth : styles.equalWidth]}
          >
            <View style={[styles.segment, option.value === value && styles.selected]}>
              <Text variant="label" centered numberOfLines={2}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    ),
    [label, options, value, handleChange, isLargeText, styles],
  );
}

const INSET = 3;

const useStyles = themedStyles(({ colors, radii, sizes, spacing, isDark }) => ({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radii.card, backgroundColor: colors.line },
  target: { minHeight: sizes.target, padding: INSET },
  equalWidth: { flex: 1 },
  // Segments wrap instead of breaking a word.
  contentWidth: { flexGrow: 1, maxWidth: '100%' },
  segment: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.card - INSET },
  selected: { borderWidth: 1, borderColor: isDark ? colors.outline : colors.card, backgroundColor: colors.card },
}));
