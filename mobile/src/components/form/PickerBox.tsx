import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { themedStyles, type IconName } from '../../theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { InputBox } from '../InputBox';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PickerBoxProps {
  label: string;
  icon: IconName;
  /** The chosen value in words. */
  text: string | undefined;
  placeholder: string;
  invalid: boolean;
  onOpen: () => void;
  onClear?: () => void;
}

/** Looks like a text box, and opens a picker. */
export function PickerBox({ label, icon, text, placeholder, invalid, onOpen, onClear }: PickerBoxProps): ReactElement {
  const styles = useStyles();
  const canClear = onClear && text !== undefined;

  function open(): void {
    Keyboard.dismiss();
    onOpen();
  }

  return (
    <InputBox invalid={invalid}>
      <Touchable
        aria-label={`${label}, ${text ?? placeholder}`}
        onPress={open}
        style={[styles.opener, !canClear && styles.padded]}
      >
        <Text tone={text === undefined ? 'muted' : 'text'} numberOfLines={2} style={styles.text}>
          {text ?? placeholder}
        </Text>
        {!canClear && <Icon name={icon} size={18} tone="muted" />}
      </Touchable>
      {canClear && <IconButton icon="x" tone="muted" label={`Clear ${label.toLowerCase()}`} onPress={onClear} />}
    </InputBox>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  opener: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
    paddingVertical: spacing.sm,
  },
  padded: { paddingRight: spacing.md },
  text: { flex: 1 },
}));
