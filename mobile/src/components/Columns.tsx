import { Children, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { themedStyles } from '../theme';

const LARGE_TEXT_SCALE = 1.3;

/** Buttons or fields side by side in equal widths. With large text they stack. */
export function Columns({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const isStacked = useWindowDimensions().fontScale >= LARGE_TEXT_SCALE;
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
