import { createContext, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** A context, because `useWindowDimensions` would add one subscription for every text. */
export const FontScaleContext = createContext(1);

/** iOS changes the system `fontScale` without restarting the app. */
export function FontScaleProvider({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();
  return <FontScaleContext value={fontScale}>{children}</FontScaleContext>;
}
