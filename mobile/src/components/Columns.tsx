import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { themedStyles } from '../theme';

/** Buttons or fields side by side in equal widths. With large text they stack. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isStacked = useIsLargeText();
  return (
    <View style={[styles.columns, !isStacked && styles.sideBySide]}>
      {Children.map(children, (child) => child && <View style={!isStacked && styles.column}>{child}</View>)}
    </View>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  columns: { gap: spacing.md },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1 },
}));
