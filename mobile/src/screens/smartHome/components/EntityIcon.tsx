import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { isEntrance } from '../../../services/smartHome/commands';
import type { Entity } from '../../../services/smartHome/entities';
import { themedStyles, useTheme } from '../../../theme';
import { DEVICE_ICON_PATHS } from '../../../theme/deviceIcons';

const ACTIVE_STATES = ['on', 'open', 'opening', 'closing'];

export function EntityIcon({ entity, isStale }: { entity: Entity; isStale: boolean }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isActive = !isStale && ACTIVE_STATES.includes(entity.state);

  return (
    <View aria-hidden style={[styles.badge, isActive && styles.active]}>
      <Svg width={22} height={22} viewBox="0 0 24 24">
        <Path
          d={DEVICE_ICON_PATHS[isEntrance(entity) ? 'entrance' : entity.domain]}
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
  badge: { padding: 9, borderRadius: radii.small, backgroundColor: colors.page },
  active: { backgroundColor: colors.tint },
}));
