import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { BrandMark } from '../../../components/BrandMark';
import { Icon } from '../../../components/Icon';
import { themedStyles, useTheme, type IconName, type Tone } from '../../../theme';

const SIZE = 264;
const TOKEN = 44;
const CENTRE = SIZE / 2;
const ORBIT = CENTRE - TOKEN / 2;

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
  return (
    <View aria-hidden style={styles.art}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle cx={CENTRE} cy={CENTRE} r={76} fill={colors.tint} />
        <Circle
          cx={CENTRE}
          cy={CENTRE}
          r={ORBIT}
          fill="none"
          stroke={colors.outline}
          strokeWidth={2}
          strokeDasharray="0.1 9"
          strokeLinecap="round"
        />
      </Svg>
      <BrandMark size={84} />
      {THINGS.map(({ icon, tone }, position) => (
        <View key={icon} style={[styles.token, placeOnOrbit(position / THINGS.length)]}>
          <Icon name={icon} tone={tone} />
        </View>
      ))}
    </View>
  );
}

function placeOnOrbit(turn: number): { left: number; top: number } {
  const angle = turn * 2 * Math.PI;
  return { left: ORBIT * (1 + Math.cos(angle)), top: ORBIT * (1 + Math.sin(angle)) };
}

const useStyles = themedStyles(({ colors, radii }) => ({
  art: { width: SIZE, height: SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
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
