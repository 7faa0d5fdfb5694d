import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';

/** Says where to get a file. Without a household, only a Twofold export can be imported. */
export function ImportSources({ hasHousehold }: { hasHousehold: boolean }): ReactElement {
  if (!hasHousehold) {
    return (
      <>
        <Text tone="muted">Start a new household from a zip that you or your partner exported from Twofold.</Text>
        <Card divided>
          <Row icon="archive" title="Choose the zip" subtitle="You see what is in it before anything is added." />
          <Row icon="user-check" title="Say which of you this is" subtitle="Your tasks and expenses stay yours." />
          <Row icon="user-plus" title="Invite your partner, if you like" subtitle="They get their history back too." />
        </Card>
      </>
    );
  }
  return (
    <>
      <Text tone="muted">Choose a file, and see what is in it before anything is added.</Text>
      <Card icon="calendar" title="Calendars (.ics or .zip)" divided>
        <Row title="Google Calendar" subtitle="On the web: Settings, Import & export, Export." />
        <Row title="Apple Calendar" subtitle="On a Mac: File, Export, Export." />
        <Row title="Outlook" subtitle="File, Save Calendar. On the web, publish it as ICS." />
      </Card>
      <Card divided>
        <Row icon="credit-card" title="Loyalty cards from Catima" subtitle="Its zip or CSV, without a password." />
        <Row icon="archive" title="A Twofold export" subtitle="Restored into a new, empty household." />
      </Card>
    </>
  );
}
