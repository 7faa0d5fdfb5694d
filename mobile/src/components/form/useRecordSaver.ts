import { useState } from 'react';
import { useRecords } from '../../hooks/useRecords';
import type { Kind, Stored } from '../../services/store/kind';
import { saveDraft } from './saveDraft';

interface RecordSaver<Fields, Draft> {
  /** As it was when the form opened. Undefined for a new one. */
  record: Stored<Fields> | undefined;
  /** Creates the record or saves what differs from `record`, and gives its id. */
  save: (draft: Draft | Fields) => string;
}

export function useRecordSaver<Fields extends object, Draft>(
  kind: Kind<Fields, Draft>,
  id: string | null | undefined,
): RecordSaver<Fields, Draft> {
  const records = useRecords();
  const [record] = useState(() => (id ? records.get(kind, id) : undefined));
  return { record, save: (draft) => saveDraft(records, kind, record, draft) };
}
