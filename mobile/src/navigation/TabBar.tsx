import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { themedStyles } from '../theme';
import { useVisibleAreas } from './AreasContext';
import { areasWithTabs } from './visibleAreas';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const areas = areasWithTabs(useVisibleAreas());

  function press(areaId: string): void {
    // A stack that is already in front answers this by going back to its home.
    const target = state.routes.find(({ name }) => name === areaId)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(areaId);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {areas.map(({ id, title, tabTitle = title, icon }) => {
        const isCurrent = id === state.routes[state.index]?.name;
        const tone = isCurrent ? 'accent' : 'muted';
        return (
          <Touchable
            key={id}
            role="tab"
            aria-label={title}
            aria-selected={isCurrent}
            onPress={() => press(id)}
            style={styles.tab}
          >
            <Icon name={icon} size={22} tone={tone} />
            <Text variant="tab" tone={tone} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3}>
              {tabTitle}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, spacing }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
}));
