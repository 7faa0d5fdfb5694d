import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { BrandMark } from '../../../components/BrandMark';
import { Icon } from '../../../components/Icon';
import { themedStyles, useTheme, type IconName, type Tone } from '../../../theme';

const MAX_SIZE = 264;
/** Leaves room for the text and the buttons on a short phone. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.3;
const TOKEN = 44;

const THINGS: readonly { icon: IconName; tone: Tone }[] = [
  { icon: 'check-circle', tone: 'done' },
  { icon: 'gift', tone: 'accent' },
  { icon: 'droplet', tone: 'water' },
  { icon: 'pie-chart', tone: 'done' },
  { icon: 'shopping-cart', tone: 'accent' },
  { icon: 'calendar', tone: 'water' },
];

/** The mark, with what a household shares gathered around it. */
export function WelcomeArt(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const size = Math.min(MAX_SIZE, useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION);
  const center = size / 2;
  const orbitRadius = center - TOKEN / 2;

  return (
    <View aria-hidden style={[styles.art, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle cx={center} cy={center} r={orbitRadius * 0.66} fill={colors.tint} />
        <Circle
          cx={center}
          cy={center}
          r={orbitRadius}
          fill="none"
          stroke={colors.outline}
          strokeWidth={2}
          strokeDasharray="0.1 9"
          strokeLinecap="round"
        />
      </Svg>
      <BrandMark size={orbitRadius * 0.76} />
      {THINGS.map(({ icon, tone }, index) => (
        <View key={icon} style={[styles.token, getOrbitPosition(index / THINGS.length, orbitRadius)]}>
          <Icon name={icon} tone={tone} />
        </View>
      ))}
    </View>
  );
}

function getOrbitPosition(turn: number, radius: number): { left: number; top: number } {
  const angle = turn * 2 * Math.PI;
  return { left: radius * (1 + Math.cos(angle)), top: radius * (1 + Math.sin(angle)) };
}

const useStyles = themedStyles(({ colors, radii }) => ({
  art: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  token: {
    position: 'absolute',
    width: TOKEN,
    height: TOKEN,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
}));
