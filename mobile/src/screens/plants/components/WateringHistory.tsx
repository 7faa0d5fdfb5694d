import { useState, type ReactElement } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { usePorts } from '../../../context/PortsContext';
import { useToast } from '../../../context/ToastContext';
import { useFormats } from '../../../hooks/useFormats';
import { usePeople } from '../../../hooks/usePeople';
import { useRecords } from '../../../hooks/useRecords';
import { useToday } from '../../../hooks/useToday';
import { addDays, type PlainDate } from '../../../utils/dates';
import { addWatering, MAX_LOG_LENGTH, removeWatering } from '../edits/plants';
import { FUTURE_DATE_MESSAGE } from '../rules/labels';
import type { PlantStatus } from '../rules/status';

/** Lists the latest waterings of both members. Each member can add or remove only their own. */
export function WateringHistory({ status: { plant, waterings } }: { status: PlantStatus }): ReactElement {
  const { DatePicker } = usePorts();
  const records = useRecords();
  const people = usePeople();
  const formats = useFormats();
  const today = useToday();
  const showToast = useToast();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handlePick(date: PlainDate): void {
    setIsPickerOpen(false);
    if (date > today) showToast(FUTURE_DATE_MESSAGE);
    else addWatering(records, plant.id, date, today);
  }

  function handleRemove(date: PlainDate): void {
    removeWatering(records, plant.id, date);
    showToast('Watering removed', { onUndo: () => addWatering(records, plant.id, date, today) });
  }

  return (
    <>
      <Card divided icon="clock" title="History" link={{ label: 'Add a day', onPress: () => setIsPickerOpen(true) }}>
        {waterings.length === 0 && <Row title="Nothing yet. Tap Watered when you water it." tone="muted" />}
        {waterings.slice(0, MAX_LOG_LENGTH).map(({ date, memberId }) => {
          const member = people.byId.get(memberId);
          const dateLabel = formats.day(date, today);
          return (
            <Row
              key={`${date}/${memberId}`}
              title={dateLabel}
              subtitle={member?.displayName}
              leading={member && <Avatar member={member} />}
              trailing={
                memberId === people.me.id && (
                  <IconButton
                    icon="x"
                    tone="muted"
                    label={`Remove watering, ${dateLabel}`}
                    onPress={() => handleRemove(date)}
                  />
                )
              }
            />
          );
        })}
      </Card>
      {isPickerOpen && (
        <DatePicker
          mode="date"
          label="Watered on"
          value={addDays(today, -1)}
          onPick={handlePick}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
