import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { CodeScannerView } from '../../../components/CodeScannerView';
import { Columns } from '../../../components/Columns';
import { Frame } from '../../../components/Frame';
import { ModalHeader } from '../../../components/ModalHeader';
import { Notice } from '../../../components/Notice';
import { Scroller } from '../../../components/Scroller';
import { Text } from '../../../components/Text';
import { usePorts } from '../../../context/PortsContext';
import type { ScannedCode } from '../../../services/ports/codeScanner';
import { themedStyles } from '../../../theme';
import { SCANNABLE_SYMBOLOGIES } from '../rules/scannedCode';

interface CardScannerProps {
  onScan: (code: ScannedCode) => void;
  onTypePress: () => void;
  onClose: () => void;
}

/** Above the height of a phone screenshot, so that narrow bars are not resampled. */
const PHOTO_LONGEST_SIDE_PX = 3200;

const PHOTO_ERRORS = {
  denied: 'Twofold is not allowed to see your photos. You can type the number instead.',
  noCode: 'No barcode was found in that photo. Try a closer, sharper one, or type the number.',
  noQrCode: 'No QR code was found in that photo. This phone reads other barcodes only with the camera.',
  failed: 'That photo could not be read. Try another, or type the number.',
};

export function CardScanner({ onScan, onTypePress, onClose }: CardScannerProps): ReactElement {
  const styles = useStyles();
  const { codeScanner, photos } = usePorts();
  const [photoError, setPhotoError] = useState<keyof typeof PHOTO_ERRORS | null>(null);

  async function scanPhoto(): Promise<void> {
    setPhotoError(null);
    try {
      const photo = await photos.pick('library', PHOTO_LONGEST_SIDE_PX);
      if (photo === 'cancelled') return;
      if (photo === 'denied') return setPhotoError('denied');
      const code = await codeScanner.scanImage(photo.uri, SCANNABLE_SYMBOLOGIES);
      if (code) onScan(code);
      else setPhotoError(codeScanner.isImageScanQrOnly ? 'noQrCode' : 'noCode');
    } catch {
      setPhotoError('failed');
    }
  }

  return (
    <Frame
      footer={
        <>
          {photoError && <Notice variant="error" message={PHOTO_ERRORS[photoError]} />}
          <Columns>
            <Button variant="tinted" icon="image" label="From a photo" onPress={scanPhoto} />
            <Button variant="tinted" icon="edit-2" label="Type number" onPress={onTypePress} />
          </Columns>
        </>
      }
    >
      <ModalHeader title="Scan a card" onClose={onClose} />
      <Scroller contentContainerStyle={styles.content}>
        <Text tone="muted">Point the camera at the card’s barcode.</Text>
        <CodeScannerView
          symbologies={SCANNABLE_SYMBOLOGIES}
          onScan={onScan}
          deniedHint="You can choose a photo or type the number instead."
        />
      </Scroller>
    </Frame>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  content: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
}));
