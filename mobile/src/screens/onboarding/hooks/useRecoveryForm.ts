import { useSchemaForm, type SchemaForm } from '../../../components/form/useSchemaForm';
import { useSession } from '../../../context/SessionContext';
import type { RecoveryCredentials } from '../../../services/session/recoveryCode';
import { RECOVERY_PROBLEM_MESSAGES } from '../recoveryMessages';
import { recoverySchema } from '../schemas';

export type RecoveryForm = SchemaForm<RecoveryCredentials, RecoveryCredentials>;

export function useRecoveryForm(defaults: RecoveryCredentials): RecoveryForm {
  const session = useSession();
  return useSchemaForm<RecoveryCredentials, RecoveryCredentials>({
    schema: recoverySchema,
    defaults,
    async onSubmit(credentials) {
      const problem = await session.recover(credentials);
      if (problem) throw new Error(RECOVERY_PROBLEM_MESSAGES[problem]);
    },
  });
}
