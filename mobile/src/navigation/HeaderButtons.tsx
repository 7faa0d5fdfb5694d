import { memo, useState, type ReactElement } from 'react';
import { IconButton } from '../components/IconButton';
import { useIsScreenFocused } from '../hooks/useIsScreenFocused';
import { BellButton } from './alerts/BellButton';
import { BellSheet } from './alerts/BellSheet';
import { useCurrentArea } from './AreasContext';
import { GuideSheet } from './help/GuideSheet';
import { SearchSheet } from './search/SearchSheet';
import { SideMenu } from './SideMenu';

type OverlayName = 'alerts' | 'search' | 'help' | 'menu';

/** The buttons that every page has. With `isCompact`, Help is a row of the menu instead. */
export const HeaderButtons = memo(function HeaderButtons({ isCompact }: { isCompact: boolean }): ReactElement {
  const currentArea = useCurrentArea();
  const [overlay, setOverlay] = useState<OverlayName | null>(null);
  // A link or a notification can bring another screen to the front.
  if (!useIsScreenFocused() && overlay) setOverlay(null);

  const closeOverlay = (): void => setOverlay(null);
  const openHelp = (): void => setOverlay('help');

  return (
    <>
      <BellButton currentArea={currentArea} onPress={() => setOverlay('alerts')} />
      <IconButton icon="search" label="Search" onPress={() => setOverlay('search')} />
      {!isCompact && <IconButton icon="help-circle" label="Help" onPress={openHelp} />}
      <IconButton icon="menu" label="Menu" onPress={() => setOverlay('menu')} />
      {overlay === 'alerts' && <BellSheet currentArea={currentArea} onClose={closeOverlay} />}
      {overlay === 'search' && <SearchSheet currentArea={currentArea} onClose={closeOverlay} />}
      {overlay === 'help' && <GuideSheet currentArea={currentArea} onClose={closeOverlay} />}
      {overlay === 'menu' && <SideMenu onClose={closeOverlay} onHelp={isCompact ? openHelp : undefined} />}
    </>
  );
});
