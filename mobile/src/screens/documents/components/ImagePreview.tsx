import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ZoomableView } from '../../../components/ZoomableView';

interface ImagePreviewProps {
  uri: string;
  label: string;
  onUnreadable: () => void;
}

export function ImagePreview({ uri, label, onUnreadable }: ImagePreviewProps): ReactElement {
  return (
    <ZoomableView>
      <Image
        accessible
        accessibilityLabel={label}
        source={{ uri }}
        contentFit="contain"
        cachePolicy="none"
        onError={onUnreadable}
        style={styles.image}
      />
    </ZoomableView>
  );
}

const styles = StyleSheet.create({
  // expo-image decodes at the layout size, so twice the viewport keeps small print sharp when zoomed. Disabling its
  // downscaling instead would let a 50-megapixel file exceed Android's bitmap limit.
  image: {
    position: 'absolute',
    left: '-50%',
    top: '-50%',
    width: '200%',
    height: '200%',
    transform: [{ scale: 0.5 }],
  },
});
