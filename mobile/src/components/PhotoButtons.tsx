import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { usePorts } from '../context/PortsContext';
import type { Photo, PhotoSource } from '../services/ports/photos';
import { themedStyles } from '../theme';
import { Button } from './Button';
import { Columns } from './Columns';
import { failureMessage } from './form/failureMessage';
import { Notice } from './Notice';
import { PhotoPermissionNotice } from './PhotoPermissionNotice';

interface PhotoButtonsProps {
  /** In pixels. */
  longestSide?: number;
  /** `primary` where taking the photo is the screen's main action. */
  cameraVariant?: 'primary' | 'tinted';
  /** What it throws is shown under the buttons. */
  onPick: (photo: Photo) => unknown;
}

export function PhotoButtons({
  longestSide = 1600,
  cameraVariant = 'tinted',
  onPick,
}: PhotoButtonsProps): ReactElement {
  const styles = useStyles();
  const { photos } = usePorts();
  const [problem, setProblem] = useState<{ denied: PhotoSource } | { failure: string } | null>(null);

  async function pick(source: PhotoSource): Promise<void> {
    setProblem(null);
    try {
      const photo = await photos.pick(source, longestSide);
      if (photo === 'denied') setProblem({ denied: source });
      else if (photo !== 'cancelled') await onPick(photo);
    } catch (error) {
      setProblem({ failure: failureMessage(error) });
    }
  }

  return (
    <View style={styles.stack}>
      <Columns>
        {photos.hasCamera() && (
          <Button variant={cameraVariant} icon="camera" label="Take photo" onPress={() => pick('camera')} />
        )}
        <Button variant="tinted" icon="image" label="Choose photo" onPress={() => pick('library')} />
      </Columns>
      {problem && 'denied' in problem && <PhotoPermissionNotice source={problem.denied} />}
      {problem && 'failure' in problem && <Notice variant="error" message={problem.failure} />}
    </View>
  );
}

const useStyles = themedStyles(({ spacing }) => ({ stack: { gap: spacing.sm } }));
