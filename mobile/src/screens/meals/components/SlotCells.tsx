import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormats } from '../../../hooks/useFormats';
import { themedStyles } from '../../../theme';
import { useMeal } from '../hooks/useMeal';
import type { MealSlot, SlotPosition } from '../kinds';
import { formatServings } from '../rules/servings';
import { formatPosition, SLOT_LABELS } from '../rules/slots';

interface MealCellProps {
  meal: MealSlot;
  isHighlighted: boolean;
  onPress: () => void;
}

export function MealCell({ meal, isHighlighted, onPress }: MealCellProps): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const { title, recipe } = useMeal(meal);
  const slotLabel = SLOT_LABELS[meal.slot];

  return (
    <Touchable
      aria-label={`${formatPosition(meal, formats)}: ${title}`}
      onPress={onPress}
      style={[styles.cell, styles.filled]}
    >
      {isHighlighted && <View testID="highlight" style={[StyleSheet.absoluteFill, styles.highlight]} />}
      <Text variant="label" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="tab" tone="muted" numberOfLines={1}>
        {recipe ? `${slotLabel} · ${formatServings(recipe, meal.servings)}` : slotLabel}
      </Text>
    </Touchable>
  );
}

export function EmptySlotCell({ position, onPress }: { position: SlotPosition; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  return (
    <Touchable
      aria-label={`${formatPosition(position, formats)}: nothing planned`}
      onPress={onPress}
      style={[styles.cell, styles.empty]}
    >
      <Icon name="plus" size={15} tone="muted" />
      <Text variant="caption" tone="muted">
        {SLOT_LABELS[position.slot]}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  cell: {
    flexGrow: 1,
    minHeight: sizes.row + spacing.md,
    justifyContent: 'center',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.card,
  },
  filled: { backgroundColor: colors.card },
  highlight: { borderRadius: radii.card - 1, backgroundColor: colors.tint },
  empty: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, borderStyle: 'dashed' },
}));
