import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { SideMenu } from '../navigation/SideMenu';
import { useNavigate } from '../navigation/useNavigate';
import { themedStyles } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface ScreenHeaderProps {
  /** Text stands beside a back button. An element takes the place of both. */
  title: string | ReactElement;
  /** The screen's own `IconButton`s. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, actions }: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const { back } = useNavigate();

  return (
    <View style={styles.header}>
      {typeof title === 'string' ? (
        <>
          <IconButton icon="chevron-left" label="Back" onPress={back} />
          <Text role="heading" variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.title}>
            {title}
          </Text>
        </>
      ) : (
        <View style={styles.custom}>{title}</View>
      )}
      {actions}
      <MenuButton />
    </View>
  );
}

function MenuButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  // A link or a notification can bring another screen to the front.
  if (!useIsScreenFocused() && isOpen) setIsOpen(false);

  return (
    <>
      <IconButton icon="menu" label="Menu" onPress={() => setIsOpen(true)} />
      {isOpen && <SideMenu onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = themedStyles(({ sizes, spacing }) => ({
  header: { minHeight: sizes.control, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  // The title tucks into the back button's target, and lets its taps through.
  title: { flex: 1, marginLeft: -spacing.sm, pointerEvents: 'none' },
  custom: { flex: 1, flexDirection: 'row', paddingLeft: spacing.gutter - spacing.xs },
}));
