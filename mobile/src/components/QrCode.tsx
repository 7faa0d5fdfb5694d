import type { ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { themedStyles, useTheme } from '../theme';

interface QrCodeProps {
  /** What a screen reader says. */
  label: string;
  value: string;
  size?: number;
}

export function QrCode({ label, value, size = 208 }: QrCodeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label} style={styles.paper}>
      <QRCode value={value} size={size} color={colors.codeInk} backgroundColor={colors.codePaper} />
    </View>
  );
}

const useStyles = themedStyles(({ colors, radii, spacing }) => ({
  paper: { alignSelf: 'center', padding: spacing.xl, borderRadius: radii.card, backgroundColor: colors.codePaper },
}));
