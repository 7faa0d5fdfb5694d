import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../src/services/ports/pdfView';

const FIT_WIDTH = 0;
const MAX_SCALE = 6;
// The library has no error codes. Both platforms send "Password required or incorrect password."
const PASSWORD_ERROR_PREFIX = 'Password required';

export function PdfView({ uri, password, onPageChange, onError }: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      password={password}
      fitPolicy={FIT_WIDTH}
      maxScale={MAX_SCALE}
      trustAllCerts={false}
      onLoadComplete={(pageCount) => onPageChange(1, pageCount)}
      onPageChanged={onPageChange}
      onError={({ message }) => onError(message.startsWith(PASSWORD_ERROR_PREFIX) ? 'password' : 'unreadable')}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
