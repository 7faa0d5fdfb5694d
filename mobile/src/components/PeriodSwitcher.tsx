import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface PeriodSwitcherProps {
  title: string;
  /** Names the buttons: "Previous month". */
  unit: 'day' | 'week' | 'month' | 'year';
  onPrevious: () => void;
  onNext: () => void;
}

export function PeriodSwitcher({ title, unit, onPrevious, onNext }: PeriodSwitcherProps): ReactElement {
  return (
    <View style={styles.switcher}>
      <IconButton icon="chevron-left" label={`Previous ${unit}`} onPress={onPrevious} />
      <Text role="heading" aria-level={2} aria-live="polite" variant="strong" centered style={styles.title}>
        {title}
      </Text>
      <IconButton icon="chevron-right" label={`Next ${unit}`} onPress={onNext} />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
