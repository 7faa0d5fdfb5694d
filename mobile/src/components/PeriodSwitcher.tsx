import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { spacing } from '../theme/measures';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PeriodSwitcherProps {
  title: string;
  /** Names the buttons: "Previous month". */
  unit: 'day' | 'week' | 'month' | 'year';
  onPrevious: () => void;
  onNext: () => void;
  /** Makes the title a button, for opening a picker. */
  onTitlePress?: () => void;
}

const ArrowButton = memo(IconButton);

export function PeriodSwitcher({ title, unit, onPrevious, onNext, onTitlePress }: PeriodSwitcherProps): ReactElement {
  const handlePrevious = useLatestCallback(onPrevious);
  const handleNext = useLatestCallback(onNext);
  const heading = (
    <Text role="heading" aria-level={2} aria-live="polite" variant="strong" centered style={styles.heading}>
      {title}
    </Text>
  );

  return (
    <View style={styles.switcher}>
      <ArrowButton icon="chevron-left" label={`Previous ${unit}`} onPress={handlePrevious} />
      {onTitlePress ? (
        <Touchable aria-label={`Choose ${unit}, ${title}`} onPress={onTitlePress} style={styles.title}>
          {heading}
          <Icon name="chevron-down" size={16} tone="muted" />
        </Touchable>
      ) : (
        <View style={styles.title}>{heading}</View>
      )}
      <ArrowButton icon="chevron-right" label={`Next ${unit}`} onPress={handleNext} />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  heading: { flexShrink: 1 },
});
