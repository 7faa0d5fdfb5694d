import { LinearGradient } from 'expo-linear-gradient';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles, useTheme, type IconName } from '../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextLink } from './TextLink';

interface CardProps {
  icon?: IconName;
  title?: string;
  link?: Action;
  /** For a card of `Row`s: they touch, with a line between them. */
  divided?: boolean;
  variant?: 'flat' | 'gradient';
  children?: ReactNode;
}

/** Tells a `Row` what it stands in. */
export const RowSetting = createContext<'alone' | 'bare' | 'divided' | 'dividedTightly'>('alone');

export function Card({ icon, title, link, divided, variant = 'flat', children }: CardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const dividedSetting = title ? 'dividedTightly' : 'divided';

  return (
    <View style={styles.card}>
      {variant === 'gradient' && (
        <LinearGradient
          colors={[colors.tint, colors.card]}
          start={[0.3, 0]}
          end={[0.7, 1]}
          style={StyleSheet.absoluteFill}
        />
      )}
      {title ? (
        <View style={styles.heading}>
          {icon && <Icon name={icon} size={17} tone="accent" />}
          <Text role="heading" aria-level={2} variant="strong" style={styles.title}>
            {title}
          </Text>
          {link && <TextLink {...link} />}
        </View>
      ) : null}
      <View style={divided ? !title && styles.firstLineHidden : [styles.body, !title && styles.untitled]}>
        <RowSetting value={divided ? dividedSetting : 'bare'}>{children}</RowSetting>
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, spacing, radii, sizes }) => ({
  card: {
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.card,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  heading: { minHeight: sizes.target, marginTop: 2, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, paddingVertical: spacing.sm },
  body: { gap: spacing.sm, paddingBottom: spacing.md },
  untitled: { paddingTop: spacing.md },
  firstLineHidden: { marginTop: -1 },
}));
