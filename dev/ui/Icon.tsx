import Feather from '@expo/vector-icons/Feather';
import type { IconName } from '@twofold/mobile/src/theme/icons';
import type { ReactElement } from 'react';

export function Icon({ name }: { name: IconName }): ReactElement {
  return <Feather name={name} size={16} color="currentColor" aria-hidden />;
}
