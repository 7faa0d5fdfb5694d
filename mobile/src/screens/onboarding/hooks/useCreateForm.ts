import { useSchemaForm, type SchemaForm } from '../../../components/form/useSchemaForm';
import { usePorts } from '../../../context/PortsContext';
import { useSession } from '../../../context/SessionContext';
import type { NewHousehold } from '../../../services/session/entering';
import { parseServerAddress } from '../../../services/session/serverAddress';
import { memberColors } from '../../../theme';
import { newHouseholdSchema } from '../schemas';

export type CreateForm = SchemaForm<NewHousehold, NewHousehold>;

export function useCreateForm(): CreateForm {
  const session = useSession();
  const serverUrl = parseServerAddress(usePorts().defaultServerUrl) ?? '';
  return useSchemaForm<NewHousehold, NewHousehold>({
    schema: newHouseholdSchema,
    defaults: { householdName: '', displayName: '', color: memberColors[0].value, serverUrl },
    onSubmit: (details) => session.create(details),
  });
}
