import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { isEntrance } from '../../../services/smartHome/commands';
import type { Entity } from '../../../services/smartHome/entities';
import { themedStyles, useTheme } from '../../../theme';

// Feather has no bulb, blind or garage. These use its 24-point grid and stroke.
const PATHS = {
  light: 'M9 17v-1c0-1.6-3-3.2-3-7a6 6 0 0 1 12 0c0 3.8-3 5.4-3 7v1zM10 21h4',
  cover: 'M3 4h18M5 4v12h14V4M5 8h14M5 12h14M12 16v4',
  entrance: 'M3 20V9l9-5 9 5v11M7 20v-8h10v8zM7 16h10',
  scene: 'M10 6l2 5.5 5.5 2-5.5 2-2 5.5-2-5.5-5.5-2 5.5-2zM19 3v5M16.5 5.5h5',
};
const ACTIVE_STATES = ['on', 'open', 'opening', 'closing'];

export function EntityIcon({ entity, isStale }: { entity: Entity; isStale: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isActive = !isStale && ACTIVE_STATES.includes(entity.state);

  return (
    <View aria-hidden style={[styles.badge, isActive && styles.active]}>
      <Svg width={22} height={22} viewBox="0 0 24 24">
        <Path
          d={PATHS[isEntrance(entity) ? 'entrance' : entity.domain]}
          fill="none"
          stroke={isActive ? colors.accent : colors.muted}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radii }) => ({
  badge: { padding: 9, borderRadius: radii.small, backgroundColor: colors.page, pointerEvents: 'none' },
  active: { backgroundColor: colors.tint },
}));
