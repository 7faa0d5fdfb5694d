import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Member } from '../services/household/kinds';
import { themedStyles } from '../theme';
import { Text } from './Text';

interface AvatarProps {
  member: Pick<Member, 'displayName' | 'color'>;
  size?: 'small' | 'large';
}

export const Avatar = memo(function Avatar({ member, size = 'small' }: AvatarProps): ReactElement {
  const styles = useStyles();
  const [initial = ''] = member.displayName.trim().normalize();
  return (
    <View
      accessible
      role="img"
      aria-label={member.displayName}
      style={[styles.avatar, styles[size], { backgroundColor: member.color }]}
    >
      <Text variant={size === 'small' ? 'label' : 'heading'} tone="onSwatch" allowFontScaling={false}>
        {initial.toUpperCase()}
      </Text>
    </View>
  );
});

export function Avatars({ members }: { members: readonly Member[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.avatars}>
      {members.map((member) => (
        <Avatar key={member.id} member={member} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ radii, sizes, spacing }) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  small: { width: sizes.mark, height: sizes.mark },
  large: { width: sizes.target, height: sizes.target },
  avatars: { flexDirection: 'row', gap: spacing.xs },
}));
