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
  const [overlay, setOverlay] = useState<OverlayName | null>(null);

  return (
    <>
      <OverlayButtons isCompact={isCompact} onOpen={setOverlay} />
      {overlay && <HeaderOverlay name={overlay} isCompact={isCompact} onChange={setOverlay} />}
    </>
  );
});

interface OverlayButtonsProps {
  isCompact: boolean;
  onOpen: (name: OverlayName) => void;
}

/** Memoised, so that opening or closing an overlay does not render them again. */
const OverlayButtons = memo(function OverlayButtons({ isCompact, onOpen }: OverlayButtonsProps): ReactElement {
  const currentArea = useCurrentArea();
  return (
    <>
      <BellButton currentArea={currentArea} onPress={() => onOpen('alerts')} />
      <IconButton icon="search" label="Search" onPress={() => onOpen('search')} />
      {!isCompact && <IconButton icon="help-circle" label="Help" onPress={() => onOpen('help')} />}
      <IconButton icon="menu" label="Menu" onPress={() => onOpen('menu')} />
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
