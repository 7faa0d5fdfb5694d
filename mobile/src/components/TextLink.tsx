import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSinglePress } from '../hooks/useSinglePress';
import { themedStyles } from '../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Of the window's width. A percentage would break the label inside a parent that is sized by its content. */
const MAX_WIDTH_RATIO = 0.45;

/** The small action at the end of a heading or a notice. */
export function TextLink({ label, icon, onPress }: Action): ReactElement {
  const styles = useStyles();
  const { press } = useSinglePress(onPress);
  const maxWidth = useWindowDimensions().width * MAX_WIDTH_RATIO;
  return (
    <Touchable aria-label={label} onPress={press} style={[styles.link, { maxWidth }]}>
      {icon && <Icon name={icon} size={14} tone="accent" />}
      <Text variant="label" tone="accent" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ sizes, spacing }) => ({
  link: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  label: { flexShrink: 1, textAlign: 'right' },
}));
