import { memo, useEffect, useState, type ReactElement } from 'react';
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

  return (
    <>
      <BellButton currentArea={currentArea} onPress={() => setOverlay('alerts')} />
      <IconButton icon="search" label="Search" onPress={() => setOverlay('search')} />
      {!isCompact && <IconButton icon="help-circle" label="Help" onPress={() => setOverlay('help')} />}
      <IconButton icon="menu" label="Menu" onPress={() => setOverlay('menu')} />
      {overlay && <HeaderOverlay name={overlay} isCompact={isCompact} onChange={setOverlay} />}
    </>
  );
});

interface HeaderOverlayProps {
  name: OverlayName;
  isCompact: boolean;
  onChange: (name: OverlayName | null) => void;
}

function HeaderOverlay({ name, isCompact, onChange }: HeaderOverlayProps): ReactElement {
  const currentArea = useCurrentArea();
  const isFocused = useIsScreenFocused();
  const handleClose = (): void => onChange(null);

  // A link or a notification can bring another screen to the front.
  useEffect(() => {
    if (!isFocused) onChange(null);
  }, [isFocused, onChange]);

  switch (name) {
    case 'alerts':
      return <BellSheet currentArea={currentArea} onClose={handleClose} />;
    case 'search':
      return <SearchSheet currentArea={currentArea} onClose={handleClose} />;
    case 'help':
      return <GuideSheet currentArea={currentArea} onClose={handleClose} />;
    case 'menu':
      return <SideMenu onClose={handleClose} onHelp={isCompact ? () => onChange('help') : undefined} />;
  }
}
