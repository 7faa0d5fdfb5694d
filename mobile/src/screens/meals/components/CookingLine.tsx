import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { themedStyles } from '../../../theme';

interface CookingLineProps {
  stepNumber?: number;
  /** Shown in bold before `text`. */
  quantity?: string | null;
  text: string;
}

/** An ingredient or a step that a tap ticks off. The tick is view state and is not synced. */
export function CookingLine({ stepNumber, quantity, text }: CookingLineProps): ReactElement {
  const styles = useStyles();
  const [isChecked, setIsChecked] = useState(false);
  const tone = isChecked ? 'muted' : 'text';

  return (
    <Touchable role="checkbox" aria-checked={isChecked} onPress={() => setIsChecked(!isChecked)} style={styles.line}>
      <View
        aria-hidden
        style={[styles.marker, stepNumber !== undefined && styles.numbered, isChecked && styles.checked]}
      >
        {isChecked ? (
          <Icon name="check" size={15} tone="onAccent" />
        ) : (
          <Text variant="label" tone="accent" maxFontSizeMultiplier={1.2}>
            {stepNumber}
          </Text>
        )}
      </View>
      <Text tone={tone} style={styles.text}>
        {quantity ? <Text variant="strong" tone={tone}>{`${quantity} `}</Text> : null}
        {text}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  line: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  marker: {
    width: sizes.mark,
    height: sizes.mark,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  numbered: { borderColor: colors.tint, backgroundColor: colors.tint },
  checked: { borderColor: colors.done, backgroundColor: colors.done },
  text: { flex: 1, alignSelf: 'center' },
}));
