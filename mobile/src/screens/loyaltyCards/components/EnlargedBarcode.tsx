import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../../components/Button';
import { Overlay } from '../../../components/Overlay';
import { themedStyles } from '../../../theme';
import { BARCODE_FORMATS, type Barcode } from '../rules/barcodeFormats';
import { BarcodeView } from './BarcodeView';

/** The code alone. A wide code runs along the display's long side, which widens its bars. */
export function EnlargedBarcode({ barcode, onClose }: { barcode: Barcode; onClose: () => void }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Overlay label="Enlarged code" onDismiss={onClose}>
      <View style={[styles.page, { marginTop: insets.top, paddingBottom: insets.bottom }]}>
        <BarcodeView barcode={barcode} isRotated={BARCODE_FORMATS[barcode.format].shape !== 'square'} />
        <View style={styles.footer}>
          <Button label="Done" onPress={onClose} />
        </View>
      </View>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.codePaper },
  footer: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
}));
