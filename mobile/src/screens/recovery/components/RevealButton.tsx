import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import type { RevealedCode } from '../hooks/useRevealedCode';

export function RevealButton({ label, code }: { label: string; code: RevealedCode }): ReactElement {
  return (
    <>
      {code.error && <Notice variant="error" message={code.error.message} />}
      <Button icon="key" label={label} busy={code.isRevealing} onPress={code.revealCode} />
    </>
  );
}
