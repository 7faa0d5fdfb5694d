import { useMemo, useState, type ReactElement } from 'react';
import { ActivityIndicator, PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../components/Text';
import { themedStyles, useTheme } from '../../../theme';
import { useBarcodeMatrix } from '../hooks/useBarcodeMatrix';
import { getFormatLabel, type Barcode } from '../rules/barcodeFormats';
import { createBarcodePath, type BarcodeMatrix, type Size } from '../rules/barcodePath';

interface BarcodeViewProps {
  barcode: Barcode;
  isRotated?: boolean;
}

/** Fills its parent with the code and its quiet zone, black on white in both themes. */
export function BarcodeView({ barcode, isRotated = false }: BarcodeViewProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const matrix = useBarcodeMatrix(barcode);
  const [size, setSize] = useState<Size | null>(null);

  return (
    <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)} style={styles.canvas}>
      {matrix === 'loading' && <ActivityIndicator aria-label="Drawing the code" color={colors.codeInk} />}
      {matrix === 'failed' && (
        <Text role="alert" centered style={styles.error}>
          The code could not be drawn. Ask for the number to be typed in.
        </Text>
      )}
      {typeof matrix === 'object' && size && (
        <View role="img" aria-label={`Barcode, ${getFormatLabel(barcode.format)}`} style={StyleSheet.absoluteFill}>
          <BarcodeSvg matrix={matrix} size={size} isRotated={isRotated} />
        </View>
      )}
    </View>
  );
}

interface BarcodeSvgProps {
  matrix: BarcodeMatrix;
  /** In points. */
  size: Size;
  isRotated: boolean;
}

function BarcodeSvg({ matrix, size, isRotated }: BarcodeSvgProps): ReactElement {
  const { colors } = useTheme();
  const pixelRatio = PixelRatio.get();
  // react-native-svg truncates its size to whole points, so the path is scaled by a transform, not by a viewBox.
  const width = Math.floor(size.width);
  const height = Math.floor(size.height);
  const path = useMemo(() => {
    const canvas = { width: Math.floor(width * pixelRatio), height: Math.floor(height * pixelRatio) };
    return createBarcodePath(matrix, canvas, isRotated);
  }, [matrix, width, height, pixelRatio, isRotated]);

  return (
    <Svg width={width} height={height}>
      <Path d={path} fill={colors.codeInk} transform={`scale(${1 / pixelRatio})`} />
    </Svg>
  );
}

const useStyles = themedStyles(({ colors, spacing }) => ({
  canvas: { flex: 1, justifyContent: 'center', backgroundColor: colors.codePaper, pointerEvents: 'none' },
  error: { paddingHorizontal: spacing.lg, color: colors.codeInk },
}));
