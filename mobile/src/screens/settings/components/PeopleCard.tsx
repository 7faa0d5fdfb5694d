import type { ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { usePeople } from '../../../hooks/usePeople';
import { useSyncStatus } from '../../../hooks/useSyncStatus';
import { getMembershipState } from '../membership';
import { SettingRow } from './SettingRow';

export function PeopleCard(): ReactElement {
  const { me, current } = usePeople();
  const roster = useSyncStatus((status) => status.roster);

  return (
    <Card icon="users" title="People" divided>
      {current.map((member) => (
        <SettingRow
          key={member.id}
          leading={<Avatar member={member} />}
          title={member.displayName}
          value={member.id === me.id ? 'You' : null}
          opens={{ name: 'MemberForm', params: { memberId: member.id } }}
        />
      ))}
      {getMembershipState(me, roster) === 'ownerAlone' && (
        <SettingRow
          icon="user-plus"
          tone="accent"
          title="Invite your partner"
          value={roster?.invite === 'pending' ? 'Pending' : 'Not invited'}
          opens={{ name: 'Invite' }}
        />
      )}
    </Card>
  );
}
