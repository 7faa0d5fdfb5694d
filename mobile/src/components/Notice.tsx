import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { themedStyles, type IconName } from '../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface NoticeProps {
  message: string;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  action?: Action;
}

const LOOKS = {
  hint: { icon: 'info', tone: 'accent' },
  success: { icon: 'check-circle', tone: 'done' },
  error: { icon: 'alert-circle', tone: 'danger' },
} as const;

export function Notice({ message, variant = 'hint', icon, action }: NoticeProps): ReactElement {
  const styles = useStyles();
  const look = LOOKS[variant];
  const isError = variant === 'error';
  useAnnouncement(isError ? message : undefined);

  return (
    <View style={[styles.notice, isError && styles.error]}>
      <Icon name={icon ?? look.icon} size={18} tone={look.tone} />
      <Text
        role={isError ? 'alert' : undefined}
        variant="label"
        tone={isError ? 'danger' : 'text'}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <TextLink {...action} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
  error: { borderWidth: 1, borderColor: colors.danger, backgroundColor: colors.card },
  message: { flex: 1, paddingVertical: spacing.md },
}));
