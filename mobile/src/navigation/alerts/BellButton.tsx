import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { themedStyles } from '../../theme';
import type { Area } from '../area';
import { UnreadAreasContext } from './UnreadAreasProvider';
import { UnreadDot } from './UnreadDot';
import { usePreloadChangeIndexes } from './usePreloadChangeIndexes';

/** The dot has the same scope as the `BellSheet` that opens from `currentArea`. */
export function BellButton({ currentArea, onPress }: { currentArea: Area; onPress: () => void }): ReactElement {
  const styles = useStyles();
  const unreadAreaIds = use(UnreadAreasContext);
  const hasUnread = currentArea.changeSources ? unreadAreaIds.includes(currentArea.id) : unreadAreaIds.length > 0;
  usePreloadChangeIndexes(currentArea);

  return (
    <View>
      <IconButton icon="bell" label={hasUnread ? 'Alerts, unread' : 'Alerts'} onPress={onPress} />
      {hasUnread && (
        <View aria-hidden style={styles.badge}>
          <UnreadDot />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radii }) => ({
  badge: {
    position: 'absolute',
    top: 8,
    right: 9,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
}));
