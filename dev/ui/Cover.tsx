import { BrandMark } from '@twofold/mobile/src/components/BrandMark';
import type { ReactElement } from 'react';
import { Button } from './Button';
import { Themed } from './Themed';

interface CoverProps {
  text: string;
  action: string;
  onPress: () => void;
}

/** Fills the phone while the app is not in front. */
export function Cover({ text, action, onPress }: CoverProps): ReactElement {
  return (
    <Themed>
      <dialog className="cover" aria-label={text} ref={(dialog) => dialog?.showModal()} onClose={onPress}>
        <BrandMark size={72} />
        <p>{text}</p>
        <Button label={action} isPrimary onPress={onPress} />
      </dialog>
    </Themed>
  );
}
