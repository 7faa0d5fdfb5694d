import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles, type Tone } from '../theme';
import { Text } from './Text';

export function Badge({ label, tone = 'accent' }: { label: string; tone?: Tone }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <Text variant="label" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radii }) => ({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.round,
    backgroundColor: colors.tint,
  },
}));
