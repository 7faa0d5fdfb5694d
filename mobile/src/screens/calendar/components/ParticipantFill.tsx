import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { Member } from '../../../services/household/kinds';
import { memberColors } from '../../../theme';

interface ParticipantFillProps {
  members: readonly Member[];
  direction: 'horizontal' | 'vertical';
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function getSolidColor([member]: readonly Member[]): string {
  return member?.color ?? memberColors[0].value;
}

/** A view in one participant's colour, or with a gradient between the colours of both. */
export function ParticipantFill({ members, direction, style, children }: ParticipantFillProps): ReactElement {
  const [first, second] = members;
  if (!first || !second) {
    return <View style={[style, { backgroundColor: getSolidColor(members) }]}>{children}</View>;
  }
  return (
    <LinearGradient
      colors={[first.color, second.color]}
      start={[0, 0]}
      end={direction === 'horizontal' ? [1, 0] : [0, 1]}
      style={style}
    >
      {children}
    </LinearGradient>
  );
}
