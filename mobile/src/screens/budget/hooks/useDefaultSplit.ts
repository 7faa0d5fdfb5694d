import { useMemo } from 'react';
import { usePeople } from '../../../hooks/usePeople';
import { useRecord, useRecords } from '../../../hooks/useRecords';
import { createEvenSplit, getDefaultSplitId } from '../edits/defaultSplit';
import { defaultSplitKind, type Split } from '../kinds';

/** The household's ratio, 50:50 unless set. Null while the household has one member. */
export function useDefaultSplit(): Split | null {
  const records = useRecords();
  const people = usePeople();
  const recordId = useMemo(() => {
    const memberIds = people.current.map(({ id }) => id);
    return getDefaultSplitId(records, memberIds);
  }, [records, people]);
  return useRecord(defaultSplitKind, recordId)?.split ?? createEvenSplit(people);
}
