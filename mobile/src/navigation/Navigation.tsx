import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTheme, type Theme } from '../theme';
import { UnreadAreasProvider } from './alerts/UnreadAreasProvider';
import { AppLinkHandler } from './AppLinkHandler';
import { AreaPreloader } from './AreaPreloader';
import { useAreas } from './AreasContext';
import { RootFlow } from './flows/RootFlow';
import { NotificationTapHandler } from './NotificationTapHandler';
import type { PendingAppLink } from './usePendingAppLink';

/** Every screen of an open household. */
export function Navigation({ pendingAppLink }: { pendingAppLink: PendingAppLink }): ReactElement {
  const areas = useAreas();
  const theme = useTheme();
  const navigationTheme = useMemo(() => navigationThemeOf(theme), [theme]);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }} onReady={() => setIsReady(true)}>
      <UnreadAreasProvider>
        <AreaPreloader>
          <RootFlow />
        </AreaPreloader>
      </UnreadAreasProvider>
      {areas.map(({ id, AppOverlay }) => AppOverlay && <AppOverlay key={id} />)}
      {isReady && <NotificationTapHandler />}
      {isReady && <AppLinkHandler {...pendingAppLink} />}
    </NavigationContainer>
  );
}

function navigationThemeOf({ isDark, colors }: Theme): NavigationTheme {
  const { accent, page, card, text, line, danger } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary: accent, background: page, card, text, border: line, notification: danger },
  };
}
