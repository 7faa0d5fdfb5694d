import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeletedRecordScreen } from '../../components/DeletedRecordScreen';
import { NotificationPermissionHint } from '../../components/NotificationPermissionHint';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { useFormats } from '../../hooks/useFormats';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { CountdownCard } from './components/CountdownCard';
import { setPinned } from './edits/specialDays';
import { useCountdowns } from './hooks/useCountdowns';
import { formatReminderOffset, PIN_HINT } from './rules/labels';

export function SpecialDayScreen({ route: { params } }: ScreenProps<'SpecialDay'>): ReactElement {
  const records = useRecords();
  const formats = useFormats();
  const { open } = useNavigate();
  const countdown = useCountdowns().find(({ specialDay }) => specialDay.id === params.specialDayId);

  if (!countdown) {
    const action = { label: 'See all special days', onPress: () => open({ name: 'SpecialDays' }) };
    return <DeletedRecordScreen title="Special day" noun="special day" action={action} />;
  }

  const { id, type, date, yearly, isYearKnown, remindDaysBefore, note } = countdown.specialDay;
  return (
    <Screen
      title="Special day"
      footer={<Button icon="edit-2" label="Edit" onPress={() => open({ name: 'SpecialDayForm', params })} />}
    >
      <CountdownCard countdown={countdown} />
      <Card divided>
        {yearly && isYearKnown && (
          <Row icon="calendar" title={type === 'birthday' ? 'Born' : 'Since'} value={formats.date(date)} />
        )}
        <Row icon="repeat" title="Repeats" value={yearly ? 'Every year' : 'Never'} />
        <Row icon="bell" title="Reminder" value={formatReminderOffset(remindDaysBefore)} />
        <Row
          icon="bookmark"
          title="Pin"
          subtitle={PIN_HINT}
          trailing={
            <Toggle label="Pin" value={countdown.isPinned} onChange={(pinned) => setPinned(records, id, pinned)} />
          }
        />
      </Card>
      {remindDaysBefore !== null && <NotificationPermissionHint />}
      {note !== null && (
        <Card icon="file-text" title="Notes">
          <Text selectable>{note}</Text>
        </Card>
      )}
    </Screen>
  );
}
