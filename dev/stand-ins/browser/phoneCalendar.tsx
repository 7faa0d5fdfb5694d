import type { PhoneCalendar, PhoneCalendarEvent } from '@twofold/mobile/src/services/ports/phoneCalendar';
import type { Device, Setting } from '../../device/device';
import { Button } from '../../ui/Button';
import { presentSheet } from '../../ui/SystemSheet';
import { isAllowed } from './permissions';

const phoneCalendarEvents: Setting<PhoneCalendarEvent[]> = { name: 'phoneCalendarEvents', initial: [] };

function formatPeriod({ isAllDay, startsAt, endsAt, zone }: PhoneCalendarEvent): string {
  const formatter = new Intl.DateTimeFormat(undefined, {
    timeZone: zone,
    dateStyle: 'medium',
    timeStyle: isAllDay ? undefined : 'short',
  });
  return formatter.formatRange(startsAt, isAllDay ? endsAt - 1 : endsAt);
}

export function createBrowserPhoneCalendar(device: Device): PhoneCalendar {
  return {
    isRuleSupported: ({ frequency }) => frequency !== 'hourly' && frequency !== 'minutely',

    async addEvent(event) {
      if (!device.get(isAllowed('Calendar'))) return 'denied';
      let isSaved = false;
      await presentSheet('Phone calendar', (close) => {
        function handleAdd(): void {
          isSaved = true;
          device.set(phoneCalendarEvents, [...device.get(phoneCalendarEvents), event]);
          close();
        }
        return (
          <>
            <blockquote>
              {[
                event.title,
                formatPeriod(event),
                event.repeat && `Repeats ${event.repeat.rule.frequency}`,
                event.location,
              ]
                .filter(Boolean)
                .join('\n')}
            </blockquote>
            <div className="row">
              <Button label="Cancel" onPress={close} />
              <Button label="Add" isPrimary onPress={handleAdd} />
            </div>
          </>
        );
      });
      return isSaved ? 'saved' : 'closed';
    },
  };
}
