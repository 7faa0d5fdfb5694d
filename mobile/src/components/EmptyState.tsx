import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles, type IconName } from '../theme';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  /** Use `tinted` on a screen whose footer has the primary button. */
  action?: Action & { variant?: 'tinted' };
}

export function EmptyState({ icon, message, action }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon} size={30} tone="accent" />
      </View>
      <Text tone="muted" centered>
        {message}
      </Text>
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radii, spacing }) => ({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.xxl },
  disc: { padding: spacing.xl, borderRadius: radii.round, backgroundColor: colors.tint },
  action: { minWidth: 180, maxWidth: '100%' },
}));
