import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { brandColours } from '../theme/brand';

/** Two folds that make one home, as drawn in branding/mark.svg. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="10 10 80 80">
        <Path
          fill={brandColours.leftFold}
          d="M48 13.2a2.5 2.5 0 0 0-4.1-1.9L13 36.5a8 8 0 0 0-3 6.2v40.8a6 6 0 0 0 7.5 5.8L35 84.8a4 4 0 0 0 3-3.9V63a12 12 0 0 1 10-11.8z"
        />
        <Path
          fill={brandColours.rightFold}
          d="M52 13.2a2.5 2.5 0 0 1 4.1-1.9L87 36.5a8 8 0 0 1 3 6.2v40.8a6 6 0 0 1-7.5 5.8L65 84.8a4 4 0 0 1-3-3.9V63a12 12 0 0 0-10-11.8z"
        />
      </Svg>
    </View>
  );
}
