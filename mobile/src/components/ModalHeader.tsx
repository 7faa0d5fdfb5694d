import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The top of a sheet, a form or a viewer. */
export function ModalHeader({ title, onClose }: { title: string; onClose: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="title" numberOfLines={2} maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      <IconButton icon="x" label="Close" onPress={onClose} />
    </View>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.xs,
  },
  title: { flex: 1 },
}));
