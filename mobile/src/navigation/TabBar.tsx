import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, useCallback, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { themedStyles } from '../theme';
import type { Area } from './area';
import { useVisibleAreas } from './AreasContext';
import { areasWithTabs } from './visibleAreas';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const areas = areasWithTabs(useVisibleAreas());

  const handlePress = useCallback(
    (areaId: string) => {
      // A stack that is already in front answers this by going back to its home.
      const target = navigation.getState().routes.find(({ name }) => name === areaId)?.key;
      navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
      navigation.navigate(areaId);
    },
    [navigation],
  );

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {areas.map((area) => (
        <Tab key={area.id} area={area} isCurrent={area.id === state.routes[state.index]?.name} onPress={handlePress} />
      ))}
    </View>
  );
}

interface TabProps {
  area: Area;
  isCurrent: boolean;
  onPress: (areaId: string) => void;
}

const Tab = memo(function Tab({ area, isCurrent, onPress }: TabProps): ReactElement {
  const styles = useStyles();
  const { id, title, tabTitle = title, icon } = area;
  const tone = isCurrent ? 'accent' : 'muted';
  return (
    <Touchable role="tab" aria-label={title} aria-selected={isCurrent} onPress={() => onPress(id)} style={styles.tab}>
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="tab" tone={tone} numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.3}>
        {tabTitle}
      </Text>
    </Touchable>
  );
});

const useStyles = themedStyles(({ colors, spacing }) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.card },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
}));
