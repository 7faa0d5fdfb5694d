import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatars } from '../../../components/Avatar';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { TodayCard } from '../../../components/TodayCard';
import { useFormats } from '../../../hooks/useFormats';
import { usePeople } from '../../../hooks/usePeople';
import { useHasRecords } from '../../../hooks/useRecords';
import { useRecordsQuery } from '../../../hooks/useRecordsQuery';
import { useTimeZone, useToday } from '../../../hooks/useToday';
import type { Destination } from '../../../navigation/routes';
import { useNavigate } from '../../../navigation/useNavigate';
import { membersFor } from '../../../services/household/people';
import type { Records } from '../../../services/store/records';
import { addDays } from '../../../utils/dates';
import { calendarKinds, eventKind } from '../kinds';
import { describeStartOnDate } from '../rules/describeTime';
import { compareEntries, listEventEntries } from '../rules/entries';

const MAX_ROWS = 6;

/** Today's events, including those that are already over. */
export function EventsCard(): ReactElement | null {
  const formats = useFormats();
  const people = usePeople();
  const today = useToday();
  const zone = useTimeZone();
  const { open } = useNavigate();
  const hasEvents = useHasRecords(eventKind);
  const query = useCallback(
    (records: Records) =>
      listEventEntries(records, { from: today, toExclusive: addDays(today, 1) }, zone).sort(compareEntries),
    [today, zone],
  );
  const entries = useRecordsQuery(calendarKinds, query);
  if (!hasEvents) return null;

  const destination: Destination = { name: 'Calendar', params: { date: today } };
  const visibleEntries = entries.length > MAX_ROWS ? entries.slice(0, MAX_ROWS - 1) : entries;
  const overflowCount = entries.length - visibleEntries.length;
  const is12HourClock = !formats.time('13:00').includes('13');

  return (
    <TodayCard
      icon="calendar"
      title="Events"
      linkLabel="Calendar"
      destination={destination}
      isEmpty={entries.length === 0}
      emptyMessage="Nothing on today"
      divided
    >
      {visibleEntries.map((entry) => (
        <Row
          key={entry.key}
          title={entry.title}
          leading={
            <Text variant="caption" tone="muted" style={[styles.time, is12HourClock && styles.wideTime]}>
              {describeStartOnDate(entry.span, today, formats)}
            </Text>
          }
          trailing={entry.participant && <Avatars members={membersFor(entry.participant, people)} />}
          onPress={() => open(entry.destination)}
        />
      ))}
      {overflowCount > 0 && (
        <Row title={`${overflowCount} more today`} tone="accent" onPress={() => open(destination)} />
      )}
    </TodayCard>
  );
}

const styles = StyleSheet.create({ time: { minWidth: 42 }, wideTime: { minWidth: 62 } });
