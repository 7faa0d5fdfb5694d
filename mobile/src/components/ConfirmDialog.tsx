import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Animated from 'react-native-reanimated';
import type { Question } from '../context/ConfirmContext';
import { useFadeIn } from '../hooks/useFadeIn';
import { themedStyles } from '../theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface ConfirmDialogProps {
  question: Question;
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({ question, onAnswer }: ConfirmDialogProps): ReactElement {
  const styles = useStyles();
  const fadeIn = useFadeIn();
  const { title, message, confirmLabel, cancelLabel = 'Cancel', destructive, alternative } = question;

  function handleAlternative(): void {
    onAnswer(false);
    alternative?.onPress();
  }

  return (
    <Overlay label={title} onDismiss={() => onAnswer(false)}>
      <View style={styles.center}>
        <Animated.View style={[styles.dialog, fadeIn]}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.words}>
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text tone="muted">{message}</Text>
          </ScrollView>
          {alternative && <Button label={alternative.label} onPress={handleAlternative} />}
          <Button variant={destructive ? 'danger' : 'primary'} label={confirmLabel} onPress={() => onAnswer(true)} />
          <Button variant="tinted" label={cancelLabel} onPress={() => onAnswer(false)} />
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors, radii, spacing }) => ({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl, pointerEvents: 'box-none' },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '85%',
    gap: spacing.sm,
    padding: spacing.xl,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  words: { gap: spacing.sm, paddingBottom: spacing.md },
}));
