import { memo, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { HeaderButtons } from '../navigation/HeaderButtons';
import { useNavigate } from '../navigation/useNavigate';
import { themedStyles } from '../theme';
import { sizes } from '../theme/measures';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** Back, Alerts, Search, Help and Menu. */
const STANDARD_BUTTON_COUNT = 5;
const MIN_TITLE_WIDTH = 125;
const MAX_FONT_SCALE = 1.4;

export interface ScreenHeaderProps {
  /** Text stands beside a back button. An element takes the place of both. */
  title: string | ReactElement;
  /** The screen's own `IconButton`. There is room for one. */
  actions?: ReactNode;
}

export const ScreenHeader = memo(function ScreenHeader({ title, actions }: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const { back } = useNavigate();
  const { width, fontScale } = useWindowDimensions();
  const titleWidth = width - (STANDARD_BUTTON_COUNT + (actions ? 1 : 0)) * sizes.target;
  const isCompact = typeof title === 'string' && titleWidth < MIN_TITLE_WIDTH * Math.min(fontScale, MAX_FONT_SCALE);

  return (
    <View style={styles.header}>
      {typeof title === 'string' ? (
        <>
          <IconButton icon="chevron-left" label="Back" onPress={back} />
          <Text
            role="heading"
            variant="heading"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
        </>
      ) : (
        <View style={styles.custom}>{title}</View>
      )}
      {actions}
      <HeaderButtons isCompact={isCompact} />
    </View>
  );
});

const useStyles = themedStyles(({ spacing }) => ({
  header: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  // The title tucks into the back button's target, and lets its taps through.
  title: { flex: 1, marginLeft: -spacing.sm, pointerEvents: 'none' },
  custom: { flex: 1, flexDirection: 'row', paddingLeft: spacing.gutter - spacing.xs },
}));
