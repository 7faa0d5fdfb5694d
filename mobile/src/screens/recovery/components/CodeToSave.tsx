import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import type { RecoveryCredentials } from '../../../services/session/recoveryCode';
import { CodeGroups } from './CodeGroups';
import { SaveCodeButtons } from './SaveCodeButtons';

export function CodeToSave(credentials: RecoveryCredentials): ReactElement {
  return (
    <>
      <Card>
        <CodeGroups {...credentials} />
      </Card>
      <SaveCodeButtons {...credentials} />
      <Notice
        icon="shield"
        message="Keep it on paper or in a password manager, not only on this phone. Anyone who has it can open your household."
      />
    </>
  );
}
