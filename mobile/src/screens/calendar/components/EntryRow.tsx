import { memo, type ReactElement } from 'react';
import { Avatars } from '../../../components/Avatar';
import { Row } from '../../../components/Row';
import { useFormats } from '../../../hooks/useFormats';
import { usePeople } from '../../../hooks/usePeople';
import { useNavigate } from '../../../navigation/useNavigate';
import { themedStyles } from '../../../theme';
import type { Formats } from '../../../utils/formats';
import { describeSpanOnDate, describeTimeRange } from '../rules/describeTime';
import { listParticipants, type DayEntry } from '../rules/entries';
import { ParticipantFill } from './ParticipantFill';

function getSubtitle({ date, entry: { type, span, detail } }: DayEntry, formats: Formats): string {
  if (type === 'specialDay') return detail ?? 'Special day';
  if (type === 'task') return span.isAllDay ? 'Task due' : `Task due at ${describeTimeRange(span, formats)}`;
  return [describeSpanOnDate(span, date, formats), detail].filter(Boolean).join(' · ');
}

export const EntryRow = memo(function EntryRow({ date, entry }: DayEntry): ReactElement {
  const styles = useStyles();
  const formats = useFormats();
  const people = usePeople();
  const { open } = useNavigate();
  const members = listParticipants(entry, people);

  return (
    <Row
      title={entry.title}
      subtitle={getSubtitle({ date, entry }, formats)}
      strong={entry.type === 'event'}
      icon={entry.icon ?? undefined}
      leading={
        entry.type === 'event' && <ParticipantFill members={members} direction="vertical" style={styles.stripe} />
      }
      trailing={<Avatars members={members} />}
      onPress={() => open(entry.destination)}
    />
  );
});

export function renderEntryRow(dayEntry: DayEntry): ReactElement {
  return <EntryRow {...dayEntry} />;
}

const useStyles = themedStyles(({ radii, spacing }) => ({
  stripe: {
    // With its margins it is as wide as the icon of a task, so that all titles align.
    width: 6,
    marginHorizontal: 7,
    alignSelf: 'stretch',
    marginVertical: spacing.md,
    borderRadius: radii.round,
  },
}));
