import type { IconName } from '@twofold/mobile/src/theme/icons';
import type { ReactElement } from 'react';
import { Icon } from './Icon';

interface ButtonProps {
  label: string;
  icon?: IconName;
  isPrimary?: boolean;
  isDisabled?: boolean;
  /** Without it, the button submits its form. */
  onPress?: () => void;
}

export function Button({ label, icon, isPrimary, isDisabled, onPress }: ButtonProps): ReactElement {
  return (
    <button
      type={onPress ? 'button' : 'submit'}
      className={isPrimary ? 'button primary' : 'button'}
      disabled={isDisabled}
      onClick={onPress}
    >
      {icon && <Icon name={icon} />}
      {label}
    </button>
  );
}
