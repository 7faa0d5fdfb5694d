import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, ScrollView, View } from 'react-native';
import { Frame } from '../../../components/Frame';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { themedStyles, useTheme, type IconName } from '../../../theme';

export interface Message {
  /** Without one, the page shows that it is busy. */
  icon?: IconName;
  title: string;
  message: string;
}

const DISC = 88;

/** A whole screen that says one thing. Its children are the buttons. */
export function MessagePage({ icon, title, message, children }: Message & { children?: ReactNode }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(title);

  return (
    <Frame footer={children}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.disc}>
          {icon ? (
            <Icon name={icon} size={34} tone="accent" />
          ) : (
            <ActivityIndicator aria-label={title} size="large" color={colors.accent} />
          )}
        </View>
        <Text role="heading" variant="title" centered>
          {title}
        </Text>
        <Text tone="muted" centered>
          {message}
        </Text>
      </ScrollView>
    </Frame>
  );
}

const useStyles = themedStyles(({ colors, radii, spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, padding: spacing.xl },
  disc: {
    width: DISC,
    height: DISC,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.tint,
  },
}));
