import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { getCardAppearance } from '../rules/colors';

interface CardGradientProps {
  color: string;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function CardGradient({ color, ...viewProps }: CardGradientProps): ReactElement {
  return <LinearGradient colors={getCardAppearance(color).gradient} start={[0, 0]} end={[1, 1]} {...viewProps} />;
}
