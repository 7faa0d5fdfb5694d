import { useEffect, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { ModalHeader } from '../components/ModalHeader';
import { Overlay } from '../components/Overlay';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useHousehold } from '../hooks/useHousehold';
import { themedStyles, type IconName } from '../theme';
import type { Area } from './area';
import { useCurrentArea, useVisibleAreas } from './AreasContext';
import { useNavigate } from './useNavigate';

const WIDTH_SHARE = 0.76;
const MAX_WIDTH = 380;
const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };

interface SideMenuProps {
  /** Adds a Help row, for a header that has no room for that button. */
  onHelp?: () => void;
  onClose: () => void;
}

/** Every visible area. It is open for as long as it is mounted. */
export function SideMenu({ onHelp, onClose }: SideMenuProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const areas = useVisibleAreas();
  const household = useHousehold();
  const currentArea = useCurrentArea();
  const { open } = useNavigate();

  const width = Math.min(useWindowDimensions().width * WIDTH_SHARE, MAX_WIDTH);
  const offset = useSharedValue(width);
  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function openArea(area: Area): void {
    onClose();
    open({ name: area.home });
  }

  return (
    <Overlay label="Menu" onDismiss={onClose}>
      <Animated.View style={[styles.panel, { width, paddingTop: insets.top, paddingBottom: insets.bottom }, slide]}>
        <View style={styles.header}>
          <ModalHeader title={household.name} onClose={onClose} />
        </View>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.rows}>
          {onHelp && <MenuRow title="Help" icon="help-circle" isCurrent={false} onPress={onHelp} />}
          {areas.map((area) => (
            <MenuRow
              key={area.id}
              title={area.title}
              icon={area.icon}
              isCurrent={area === currentArea}
              onPress={() => openArea(area)}
            />
          ))}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

interface MenuRowProps {
  title: string;
  icon: IconName;
  isCurrent: boolean;
  onPress: () => void;
}

function MenuRow({ title, icon, isCurrent, onPress }: MenuRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={title}
      accessibilityState={{ selected: isCurrent }}
      onPress={onPress}
      style={[styles.row, isCurrent && styles.current]}
    >
      <Icon name={icon} tone={isCurrent ? 'onAccent' : 'accent'} />
      <Text variant={isCurrent ? 'strong' : 'body'} tone={isCurrent ? 'onAccent' : 'text'} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  panel: {
    flex: 1,
    alignSelf: 'flex-end',
    borderTopLeftRadius: radii.menu,
    borderBottomLeftRadius: radii.menu,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  header: { paddingTop: spacing.xs, paddingLeft: spacing.md },
  rows: { padding: spacing.md, paddingTop: spacing.xs },
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
  },
  current: { backgroundColor: colors.accent },
  title: { flex: 1 },
}));
