import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { usePeople } from '../../../hooks/usePeople';
import { themedStyles } from '../../../theme';

/** The household's two places, and where the invite stands. */
export function Pair({ title, status }: { title: string; status: string }): ReactElement {
  const styles = useStyles();
  const { me, partner } = usePeople();

  return (
    <View style={styles.pair}>
      <View style={styles.places}>
        <Avatar member={me} size="large" />
        {partner ? (
          <Avatar member={partner} size="large" />
        ) : (
          <View style={styles.vacant}>
            <Icon name="plus" tone="muted" />
          </View>
        )}
      </View>
      <Text role="heading" aria-level={2} variant="title" centered>
        {title}
      </Text>
      <Badge label={status} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  pair: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, paddingVertical: spacing.lg },
  places: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  vacant: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.round,
  },
}));
