import { useMemo } from 'react';
import { memberKind } from '../services/household/kinds';
import { peopleFrom, type People } from '../services/household/people';
import { useAllRecords, useRecords } from './useRecords';
import { useSyncStatus } from './useSyncStatus';

export function usePeople(): People {
  const { memberId } = useRecords();
  const members = useAllRecords(memberKind);
  const roster = useSyncStatus((status) => status.roster);
  return useMemo(() => peopleFrom(members, memberId, roster), [members, memberId, roster]);
}
