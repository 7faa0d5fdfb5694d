import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../../theme';

export function UnreadDot(): ReactElement {
  const styles = useStyles();
  return <View accessible role="img" aria-label="Unread" style={styles.dot} />;
}

const useStyles = themedStyles(({ colors, radii }) => ({
  dot: { width: 9, height: 9, borderRadius: radii.round, backgroundColor: colors.accent },
}));
