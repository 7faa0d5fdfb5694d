import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { themedStyles } from '../../../theme';

/** A button that opens the image at `imageUri` in a sheet, at full width, so that a long receipt scrolls. */
export function ReceiptViewer({ imageUri }: { imageUri: string }): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [aspectRatio, setAspectRatio] = useState(3 / 4);

  function handleOpen(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Button variant="tinted" compact icon="maximize-2" label="View receipt" onPress={handleOpen} />
      <Sheet visible={isOpen} title="Receipt" onClose={() => setIsOpen(false)}>
        <Image
          accessible
          accessibilityLabel="The whole receipt"
          source={{ uri: imageUri }}
          cachePolicy="memory"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={[styles.image, { aspectRatio }]}
        />
      </Sheet>
    </>
  );
}

const useStyles = themedStyles(({ radii }) => ({ image: { width: '100%', borderRadius: radii.card } }));
