import { useCallback, useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';
import { themedStyles } from '../theme';

interface ListCellProps extends ViewProps {
  index: number;
  ref: Ref<View>;
}

/**
 * FlashList's cell container. A layout event can arrive after the cell has moved, so it goes to the current `onLayout`:
 * an earlier one is bound to the earlier index, and throws if the list has become shorter than that.
 */
export function ListCell({ index, onLayout, style, ...viewProps }: ListCellProps): ReactElement {
  const styles = useStyles();
  const onLayoutRef = useRef(onLayout);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => (onLayoutRef.current = undefined);
  }, [onLayout]);
  const handleLayout = useCallback((event: LayoutChangeEvent) => onLayoutRef.current?.(event), []);

  return <View {...viewProps} style={[style, styles.cell]} onLayout={handleLayout} />;
}

const useStyles = themedStyles(({ spacing }) => ({ cell: { paddingBottom: spacing.sm } }));
