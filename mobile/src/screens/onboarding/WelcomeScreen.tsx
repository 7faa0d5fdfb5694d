import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { Frame } from '../../components/Frame';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import type { Farewell } from '../../services/session/keyring';
import { themedStyles, type IconName } from '../../theme';
import { WelcomeArt } from './components/WelcomeArt';

interface WelcomeScreenProps {
  farewell: Farewell | null;
  onCreate: () => void;
  onJoin: () => void;
  onRecover: () => void;
  onRestore: () => void;
}

const FAREWELLS: Record<Farewell, string> = {
  removed: 'Your partner stopped sharing the household, so it has been removed from this phone.',
  left: 'You have left the household. Nothing of it remains on this phone.',
  erased: 'Your household has been erased, on this phone and on the server.',
  restoreFailed:
    'The restore did not finish, so nothing was added. Check that this phone has enough free space, and try again.',
};

const PROMISES: readonly { icon: IconName; label: string }[] = [
  { icon: 'user-x', label: 'No accounts' },
  { icon: 'lock', label: 'Encrypted' },
  { icon: 'cloud-off', label: 'Works offline' },
];

export function WelcomeScreen({ farewell, onCreate, onJoin, onRecover, onRestore }: WelcomeScreenProps): ReactElement {
  const styles = useStyles();
  return (
    <Frame
      footer={
        <>
          <Button label="Create a household" onPress={onCreate} />
          <Button variant="tinted" label="Join with an invite" onPress={onJoin} />
          <View style={styles.secondaryActions}>
            <Button variant="plain" label="I already use Twofold" onPress={onRecover} />
            <Button variant="plain" label="Restore export" onPress={onRestore} />
          </View>
        </>
      }
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {farewell && <Notice message={FAREWELLS[farewell]} />}
        <WelcomeArt />
        <View style={styles.words}>
          <Text role="heading" variant="display" centered>
            Twofold
          </Text>
          <Text tone="muted" centered>
            Lists, meals, money and plans for the two of you, always the same on both phones.
          </Text>
        </View>
        <View style={styles.promises}>
          {PROMISES.map(({ icon, label }) => (
            <View key={label} style={styles.promise}>
              <Icon name={icon} size={14} tone="accent" />
              <Text variant="label">{label}</Text>
            </View>
          ))}
        </View>
      </ScrollView>
    </Frame>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.gutter },
  words: { gap: spacing.xs, maxWidth: 340, alignSelf: 'center' },
  promises: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
  promise: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
