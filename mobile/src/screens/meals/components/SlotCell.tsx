import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormats } from '../../../hooks/useFormats';
import { themedStyles } from '../../../theme';
import type { ResolvedMeal } from '../hooks/useWeekMeals';
import type { SlotPosition } from '../kinds';
import { formatServings } from '../rules/servings';
import { formatPosition, SLOT_LABELS } from '../rules/slots';

interface SlotCellProps {
  position: SlotPosition;
  meal: ResolvedMeal | undefined;
  isHighlighted: boolean;
  /** Whether the day's cells are in a column. In a row they share its width. */
  isStacked: boolean;
  onPress: () => void;
}

export function SlotCell({ position, meal, isHighlighted, isStacked, onPress }: SlotCellProps): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const slotLabel = SLOT_LABELS[position.slot];

  return (
    <Touchable
      aria-label={`${formatPosition(position, formats)}: ${meal?.title ?? 'nothing planned'}`}
      onPress={onPress}
      style={[styles.cell, !isStacked && styles.equalWidth, meal ? styles.filled : styles.empty]}
    >
      {isHighlighted && <View testID="highlight" style={[StyleSheet.absoluteFill, styles.highlight]} />}
      {meal ? (
        <>
          <Text variant="label" numberOfLines={2}>
            {meal.title}
          </Text>
          <Text variant="tab" tone="muted" numberOfLines={1}>
            {meal.recipe ? `${slotLabel} · ${formatServings(meal.recipe, meal.servings)}` : slotLabel}
          </Text>
        </>
      ) : (
        <>
          <Icon name="plus" size={15} tone="muted" />
          <Text variant="caption" tone="muted">
            {slotLabel}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  cell: {
    minHeight: sizes.row + spacing.md,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.card,
  },
  equalWidth: { flex: 1 },
  filled: { backgroundColor: colors.card },
  highlight: { borderRadius: radii.card - 1, backgroundColor: colors.tint },
  empty: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, borderStyle: 'dashed' },
}));
