import type { ReactElement } from 'react';
import { useSinglePress } from '../hooks/useSinglePress';
import { themedStyles } from '../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The small action at the end of a heading or a notice. */
export function TextLink({ label, icon, onPress }: Action): ReactElement {
  const styles = useStyles();
  const { press } = useSinglePress(onPress);
  return (
    <Touchable aria-label={label} onPress={press} style={styles.link}>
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
    maxWidth: '50%',
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  label: { flexShrink: 1, textAlign: 'right' },
}));
