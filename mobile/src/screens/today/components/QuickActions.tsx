import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ActionSheet } from '../../../components/ActionSheet';
import { Button } from '../../../components/Button';
import { Columns } from '../../../components/Columns';
import { IconButton } from '../../../components/IconButton';
import { useRecords } from '../../../hooks/useRecords';
import { useVisibleAreas } from '../../../navigation/AreasContext';
import { useNavigate } from '../../../navigation/useNavigate';
import { themedStyles } from '../../../theme';

const BUTTON_COUNT = 2;
/** Below this window width, two labels with icons do not fit beside the "More actions" button. */
const MIN_WIDTH_FOR_ICONS = 390;

export function QuickActions(): ReactElement | null {
  const styles = useStyles();
  const records = useRecords();
  const { open } = useNavigate();
  const { width } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const actions = useVisibleAreas()
    .flatMap(({ quickActions = [] }) => quickActions)
    .map(({ destination, ...action }) => ({ ...action, onPress: () => open(destination(records)) }));
  if (actions.length === 0) return null;

  const featuredFirst = [
    ...actions.filter(({ isFeatured }) => isFeatured),
    ...actions.filter(({ isFeatured }) => !isFeatured),
  ];
  const hasOverflow = actions.length > BUTTON_COUNT;
  const hasIcons = !hasOverflow || width >= MIN_WIDTH_FOR_ICONS;

  return (
    <View style={styles.row}>
      <View style={styles.buttons}>
        <Columns>
          {featuredFirst.slice(0, BUTTON_COUNT).map(({ label, icon, onPress }, index) => (
            <Button
              key={label}
              label={label}
              icon={hasIcons ? icon : undefined}
              variant={index === 0 ? 'primary' : 'tinted'}
              onPress={onPress}
            />
          ))}
        </Columns>
      </View>
      {hasOverflow && (
        <View style={styles.overflow}>
          <IconButton icon="more-vertical" label="More actions" tone="accent" onPress={() => setIsSheetOpen(true)} />
        </View>
      )}
      <ActionSheet
        visible={isSheetOpen}
        title="Quick actions"
        actions={featuredFirst}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  buttons: { flex: 1 },
  overflow: { marginRight: -spacing.md },
}));
