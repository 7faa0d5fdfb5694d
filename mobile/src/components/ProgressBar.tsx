import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { themedStyles, useTheme } from '../theme';

interface ProgressBarProps {
  /** What a screen reader says. */
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: 'accent' | 'done' | 'danger' | 'water';
}

const HEIGHT = 8;
const WARNING_PERCENT = 2;

export const ProgressBar = memo(function ProgressBar({
  label,
  value,
  tone = 'accent',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  // A warning must show even when nothing is left.
  const drawn = tone === 'danger' ? Math.max(percent, WARNING_PERCENT) : percent;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Svg width="100%" height={HEIGHT}>
        <Rect width={`${drawn}%`} height={HEIGHT} rx={HEIGHT / 2} fill={colors[tone]} />
      </Svg>
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({ track: { borderRadius: HEIGHT / 2, backgroundColor: colors.line } }));
