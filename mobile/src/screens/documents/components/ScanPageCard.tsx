import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { StoredImage } from '../../../components/StoredImage';
import { Text } from '../../../components/Text';
import { themedStyles } from '../../../theme';

interface ScanPageCardProps {
  fileId: string;
  rotationDegrees: number;
  /** Starts at 1. */
  pageNumber: number;
  onRotate: () => void;
  onMoveUp: () => void;
  onRemove: () => void;
}

// Square, so that the image fits at every rotation.
const THUMBNAIL_SIZE = 132;

export function ScanPageCard(props: ScanPageCardProps): ReactElement {
  const { fileId, rotationDegrees, pageNumber, onRotate, onMoveUp, onRemove } = props;
  const styles = useStyles();

  return (
    <Card>
      <View style={styles.page}>
        <View style={[styles.thumbnail, { transform: [{ rotate: `${rotationDegrees}deg` }] }]}>
          <StoredImage shape="whole" fileId={fileId} label={`Photo of page ${pageNumber}`} />
        </View>
        <View style={styles.controls}>
          <Text variant="strong">Page {pageNumber}</Text>
          <View style={styles.buttons}>
            <IconButton variant="tinted" icon="rotate-cw" label={`Rotate page ${pageNumber}`} onPress={onRotate} />
            <IconButton
              variant="tinted"
              icon="arrow-up"
              label={`Move page ${pageNumber} up`}
              disabled={pageNumber === 1}
              onPress={onMoveUp}
            />
            <IconButton icon="trash-2" tone="danger" label={`Remove page ${pageNumber}`} onPress={onRemove} />
          </View>
        </View>
      </View>
    </Card>
  );
}

const useStyles = themedStyles(({ colors, radii, spacing }) => ({
  page: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.line,
  },
  controls: { flex: 1, gap: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
