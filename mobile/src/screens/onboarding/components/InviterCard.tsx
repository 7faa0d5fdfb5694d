import type { ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import type { Invitation } from '../../../services/session/invitation';
import { serverLabel } from '../../../services/session/serverAddress';

export function InviterCard({ invitation: { inviter, serverUrl } }: { invitation: Invitation }): ReactElement {
  return (
    <Card variant="gradient">
      <Row
        strong
        leading={<Avatar member={inviter} size="large" />}
        title={`${inviter.displayName} invited you`}
        subtitle={`On the server ${serverLabel(serverUrl)}`}
      />
    </Card>
  );
}
