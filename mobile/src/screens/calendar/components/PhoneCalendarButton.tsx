import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/form/Field';
import { Notice } from '../../../components/Notice';
import { usePorts } from '../../../context/PortsContext';
import { useToast } from '../../../context/ToastContext';
import { useTimeZone } from '../../../hooks/useToday';
import { createPhoneCalendarEvent } from '../rules/phoneCalendarEvent';
import { isRepeating, type Occurrence } from '../rules/series';

export function PhoneCalendarButton({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { phoneCalendar, links } = usePorts();
  const showToast = useToast();
  const [error, setError] = useState<'denied' | 'failed' | null>(null);
  const event = createPhoneCalendarEvent(occurrence, useTimeZone());
  const repeat = event.repeat && phoneCalendar.isRuleSupported(event.repeat.rule) ? event.repeat : null;
  const isRepeatOmitted = isRepeating(occurrence.segment) && !repeat;

  async function handlePress(): Promise<void> {
    setError(null);
    const result = await phoneCalendar.addEvent({ ...event, repeat }).catch(() => 'failed' as const);
    if (result === 'saved') showToast('Added to your phone’s calendar');
    if (result === 'denied' || result === 'failed') setError(result);
  }

  return (
    <>
      <Field
        hint={isRepeatOmitted ? 'Adds this date only, as your phone’s calendar can’t take this repeat.' : undefined}
      >
        <Button variant="tinted" icon="smartphone" label="Add to phone calendar" onPress={handlePress} />
      </Field>
      {error === 'denied' && (
        <Notice
          variant="error"
          message="Twofold isn’t allowed to add to your calendar."
          action={{ label: 'Open Settings', onPress: () => links.openSettings() }}
        />
      )}
      {error === 'failed' && (
        <Notice variant="error" message="Your phone’s calendar didn’t open. Check that a calendar app is installed." />
      )}
    </>
  );
}
