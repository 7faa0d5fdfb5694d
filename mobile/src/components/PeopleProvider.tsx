import { useMemo, type ReactElement, type ReactNode } from 'react';
import { PeopleContextProvider } from '../hooks/usePeople';
import { useAllRecords, useRecords } from '../hooks/useRecords';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { memberKind } from '../services/household/kinds';
import { peopleFrom } from '../services/household/people';

/** Serves `usePeople` while a household is open. */
export function PeopleProvider({ children }: { children: ReactNode }): ReactElement {
  const { memberId } = useRecords();
  const members = useAllRecords(memberKind);
  const roster = useSyncStatus((status) => status.roster);
  const people = useMemo(() => peopleFrom(members, memberId, roster), [members, memberId, roster]);
  return <PeopleContextProvider value={people}>{children}</PeopleContextProvider>;
}
