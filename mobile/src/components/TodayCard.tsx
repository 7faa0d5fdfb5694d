import { createContext, use, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import type { Destination } from '../navigation/routes';
import { useNavigate } from '../navigation/useNavigate';
import { themedStyles, type IconName } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TodayCardProps {
  icon: IconName;
  title: string;
  /** Label of the heading's link to `destination`. */
  linkLabel?: string;
  /** Opened by a press on any part of the card that is not a control. */
  destination: Destination;
  /** Collapses the card to one line with `emptyMessage`, without `children`. */
  isEmpty?: boolean;
  emptyMessage?: string;
  divided?: boolean;
  children?: ReactNode;
}

/** Lets Today count the cards that render something. Registering returns the function that unregisters. */
export const TodayCardRegistry = createContext<(() => () => void) | null>(null);

/** The frame of an area's `DashboardCard`. */
export function TodayCard({
  icon,
  title,
  linkLabel = 'Open',
  destination,
  isEmpty,
  emptyMessage,
  divided,
  children,
}: TodayCardProps): ReactElement {
  const styles = useStyles();
  const { open } = useNavigate();
  const handlePress = (): void => open(destination);
  const registerCard = use(TodayCardRegistry);
  useLayoutEffect(() => registerCard?.(), [registerCard]);

  if (isEmpty) {
    return (
      <Touchable onPress={handlePress} style={styles.collapsed}>
        <Icon name={icon} size={17} tone="accent" />
        <Text variant="strong">{title}</Text>
        <Text variant="caption" tone="muted" style={styles.message}>
          {emptyMessage}
        </Text>
      </Touchable>
    );
  }

  return (
    // Not an accessibility element, so that screen readers reach the controls inside. They use the heading's link.
    <Touchable accessible={false} onPress={handlePress}>
      <Card icon={icon} title={title} link={{ label: linkLabel, onPress: handlePress }} divided={divided}>
        {children}
      </Card>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  collapsed: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  message: { flex: 1, textAlign: 'right' },
}));
