import { use, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { themedStyles, type IconName, type Tone } from '../theme';
import { RowSetting } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  subtitle?: string | null;
  /** Rendered below the subtitle, such as a status line or a progress bar. */
  detail?: ReactNode;
  /** Short, quiet text at the end, such as a quantity. */
  value?: string | null;
  icon?: IconName;
  /** One element. */
  leading?: ReactNode;
  /** A `Checkbox` instead of `leading`, for a row with `onPress` in a long list. */
  checkbox?: ReactElement;
  trailing?: ReactNode;
  onPress?: () => void;
  tone?: Tone;
  subtitleTone?: Tone;
  strong?: boolean;
  /** Done with: muted and struck through. */
  struck?: boolean;
  highlighted?: boolean;
  /** Names the pressable part, in place of its text. */
  'aria-label'?: string;
}

/** A card of its own, or a line inside a `Card`. */
export function Row({
  leading,
  checkbox,
  trailing,
  onPress,
  highlighted,
  'aria-label': label,
  ...words
}: RowProps): ReactElement {
  const styles = useStyles();
  const setting = use(RowSetting);
  const [isPressed, setIsPressed] = useState(false);

  const rowStyle = [styles.row, styles[setting]];
  const pressProps = { onPress, onPressChange: setIsPressed };
  const tint = (highlighted || isPressed) && (
    <View
      testID={highlighted ? 'highlight' : undefined}
      style={[styles.tint, setting === 'alone' ? styles.rounded : styles.bled]}
    />
  );

  // The parts fill the row, so it needs no `Touchable` around them. Without `trailing` that is one fewer to render.
  if (checkbox) {
    return (
      <View style={rowStyle}>
        {tint}
        {checkbox}
        <Touchable aria-label={label} {...pressProps} style={[styles.main, !trailing && styles.last]}>
          <RowWords {...words} />
        </Touchable>
        {trailing ? (
          <Touchable accessible={false} {...pressProps} style={[styles.trailing, styles.adjoining, styles.last]}>
            {trailing}
          </Touchable>
        ) : null}
      </View>
    );
  }

  const content = (
    <>
      {tint}
      {leading}
      {onPress ? (
        <Touchable aria-label={label} {...pressProps} style={styles.main}>
          <RowWords {...words} />
        </Touchable>
      ) : (
        <View style={styles.main}>
          <RowWords {...words} />
        </View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    // Takes the taps around the text. It is not an accessibility element, so no control is nested in a button.
    <Touchable accessible={false} {...pressProps} style={rowStyle}>
      {content}
    </Touchable>
  );
}

function RowWords({
  icon,
  title,
  subtitle,
  detail,
  value,
  tone,
  subtitleTone = 'muted',
  strong,
  struck,
}: RowProps): ReactElement {
  const styles = useStyles();
  const isTitleOnly = !subtitle && !detail;
  const titleText = (
    <Text
      variant={strong ? 'strong' : 'body'}
      tone={struck ? 'muted' : tone}
      numberOfLines={3}
      style={[isTitleOnly && styles.titles, struck && styles.struck]}
    >
      {title}
    </Text>
  );

  return (
    <>
      {icon && <Icon name={icon} tone={tone ?? 'accent'} />}
      {isTitleOnly ? (
        titleText
      ) : (
        <View style={styles.titles}>
          {titleText}
          {subtitle ? (
            <Text variant="caption" tone={subtitleTone} numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
          {detail}
        </View>
      )}
      {value ? (
        <Text variant="caption" tone="muted" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : null}
    </>
  );
}

const useStyles = themedStyles(({ colors, spacing, radii, sizes }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, borderColor: colors.line },
  alone: {
    minHeight: sizes.row,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  bare: { minHeight: sizes.target },
  divided: { minHeight: sizes.control, borderTopWidth: 1 },
  dividedTightly: { minHeight: sizes.target + 1, borderTopWidth: 1 },
  tint: { position: 'absolute', top: 0, bottom: 0, backgroundColor: colors.tint },
  rounded: { left: 0, right: 0, borderRadius: radii.card - 1 },
  bled: { left: -spacing.lg, right: -spacing.lg },
  trailing: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  main: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  adjoining: { marginLeft: -spacing.md, paddingLeft: spacing.md },
  last: { marginRight: -spacing.lg, paddingRight: spacing.lg },
  titles: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
  value: { maxWidth: '45%', textAlign: 'right' },
}));
