import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Frame } from '../../../components/Frame';
import { IconButton } from '../../../components/IconButton';
import { Scroller } from '../../../components/Scroller';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../theme';
import { useSystemBack } from '../hooks/useSystemBack';

interface StepPageProps {
  title: string;
  lead: string;
  /** Omitted for a step that cannot be undone. */
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** A step of onboarding that asks for something. */
export function StepPage({ title, lead, onBack, footer, children }: StepPageProps): ReactElement {
  const styles = useStyles();

  return (
    <Frame footer={footer}>
      <View style={styles.header}>{onBack && <BackButton onPress={onBack} />}</View>
      <Scroller contentContainerStyle={styles.content}>
        <View style={styles.words}>
          <Text role="heading" variant="title" numberOfLines={4}>
            {title}
          </Text>
          <Text tone="muted">{lead}</Text>
        </View>
        {children}
      </Scroller>
    </Frame>
  );
}

function BackButton({ onPress }: { onPress: () => void }): ReactElement {
  useSystemBack(onPress);
  return <IconButton icon="chevron-left" label="Back" onPress={onPress} />;
}

const useStyles = themedStyles(({ spacing }) => ({
  header: { minHeight: spacing.xl, padding: spacing.xs },
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  words: { gap: spacing.xs },
}));
