import type { ReactElement } from 'react';
import Svg, { Polygon } from 'react-native-svg';

interface StarIconProps {
  size: number;
  color: string;
  isFilled: boolean;
}

const STAR_POINTS = '12,2.5 15,8.6 21.7,9.6 16.9,14.3 18,21 12,17.8 6,21 7.1,14.3 2.3,9.6 9,8.6';

/** The Feather font has no filled star. */
export function StarIcon({ size, color, isFilled }: StarIconProps): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Polygon
        points={STAR_POINTS}
        fill={isFilled ? color : 'none'}
        stroke={color}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
