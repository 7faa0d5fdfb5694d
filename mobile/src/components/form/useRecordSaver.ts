import { useRef, useState } from 'react';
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
  const target = useRef(record);

  function save(draft: Draft | Fields): string {
    const savedId = saveDraft(records, kind, target.current, draft);
    // If a later step fails and Save is tried again, it must not create a second record.
    if (savedId !== target.current?.id) target.current = records.get(kind, savedId);
    return savedId;
  }

  return { record, save };
}
