import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, type IconName } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Makes it one of several choices. Without it the chip is a button, such as a suggestion. */
  selected?: boolean;
  onPress: () => void;
}

export function Chip({ label, icon, leading, selected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  const tone = selected ? 'accent' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {leading ? (
          <View aria-hidden style={styles.leading}>
            {leading}
          </View>
        ) : null}
        {icon && <Icon name={icon} size={15} tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  target: { minWidth: sizes.target, maxWidth: '100%', minHeight: sizes.target, paddingVertical: 3 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.round,
    backgroundColor: colors.card,
  },
  // The heavier border shows the choice without colour, and the padding gives way so that nothing moves.
  selected: { paddingHorizontal: 13, borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.tint },
  leading: { marginLeft: -spacing.sm },
  label: { flexShrink: 1 },
}));
