import type { ReactElement } from 'react';
import { Avatars } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { useFormats } from '../../../hooks/useFormats';
import { usePeople } from '../../../hooks/usePeople';
import { useTimeZone, useToday } from '../../../hooks/useToday';
import { membersFor } from '../../../services/household/people';
import { themedStyles } from '../../../theme';
import { describeRepeat } from '../rules/describeRule';
import { describeReminder, describeSpan, describeTimeRange, describeZone } from '../rules/describeTime';
import type { Occurrence } from '../rules/series';
import { getLocalSpan } from '../rules/timing';
import { ParticipantFill } from './ParticipantFill';

export function EventSummary({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const { title, timing, participant, reminderMinutes, location, notes } = occurrence;
  const members = membersFor(participant, usePeople());
  const span = getLocalSpan(timing, useTimeZone());
  const [dateText, timeText] = describeSpan(span, useToday(), formats);
  const repeatText = describeRepeat(occurrence, formats);

  return (
    <>
      <ParticipantFill members={members} direction="horizontal" style={styles.banner}>
        <Text role="heading" aria-level={2} variant="title" tone="onSwatch" selectable style={styles.title}>
          {title}
        </Text>
        <Text variant="strong" tone="onSwatch">
          {dateText}
        </Text>
        <Text tone="onSwatch">{timeText}</Text>
      </ParticipantFill>
      <Card divided>
        <Row
          icon={members.length > 1 ? 'users' : 'user'}
          title={members.map(({ displayName }) => displayName).join(' and ')}
          trailing={<Avatars members={members} />}
        />
        {timing.zone !== null && timing.zone !== 'UTC' && span.start !== timing.start && (
          <Row icon="globe" title={`${describeTimeRange(timing, formats)} ${describeZone(timing.zone)}`} />
        )}
        {repeatText !== null && <Row icon="repeat" title={repeatText} />}
        {reminderMinutes !== null && (
          <Row icon="bell" title={describeReminder(reminderMinutes, timing.isAllDay, formats)} />
        )}
      </Card>
      {location !== null && (
        <Card icon="map-pin" title="Location">
          <Text selectable>{location}</Text>
        </Card>
      )}
      {notes !== null && (
        <Card icon="align-left" title="Notes">
          <Text selectable>{notes}</Text>
        </Card>
      )}
    </>
  );
}

const useStyles = themedStyles(({ radii, spacing }) => ({
  banner: { padding: spacing.lg, borderRadius: radii.card },
  title: { marginBottom: spacing.sm },
}));
