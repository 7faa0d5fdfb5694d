import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFile } from '../hooks/useFile';
import { FILE_PROBLEMS } from '../services/files/problems';
import { themedStyles, type IconName, type Tone } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface StoredImageProps {
  fileId: string | null;
  /** What a screen reader says. */
  label: string;
  /** `whole` fills its parent and crops nothing. */
  shape?: 'thumbnail' | 'banner' | 'whole';
  /** Shown where there is no picture, and until it has arrived. */
  icon?: IconName;
  iconTone?: Tone;
}

export function StoredImage({
  fileId,
  label,
  shape = 'thumbnail',
  icon = 'image',
  iconTone = 'muted',
}: StoredImageProps): ReactElement {
  const styles = useStyles();
  const { uri, isHere, problem } = useFile(fileId);

  return (
    <View style={[styles.frame, styles[shape]]}>
      {uri ? (
        <Image
          accessible
          accessibilityLabel={label}
          source={{ uri }}
          recyclingKey={fileId}
          contentFit={shape === 'whole' ? 'contain' : 'cover'}
          // A copy in the disk cache would outlive leaving the household.
          cachePolicy="memory"
          style={styles.whole}
        />
      ) : (
        <Icon name={icon} size={24} tone={iconTone} />
      )}
      {fileId && isHere === false && shape !== 'thumbnail' ? (
        <Text variant="caption" tone="muted" centered>
          {problem ? FILE_PROBLEMS[problem] : 'On its way…'}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radii, sizes, spacing }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, overflow: 'hidden' },
  thumbnail: { width: sizes.control, height: sizes.control, borderRadius: radii.card, backgroundColor: colors.page },
  banner: { width: '100%', aspectRatio: 16 / 9, borderRadius: radii.card, backgroundColor: colors.tint },
  whole: { flex: 1, alignSelf: 'stretch' },
}));
