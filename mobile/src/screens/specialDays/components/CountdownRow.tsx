import type { ReactElement } from 'react';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { useFormats } from '../../../hooks/useFormats';
import { useNavigate } from '../../../navigation/useNavigate';
import { isPast, type Countdown } from '../rules/countdowns';
import { formatCountdown, formatYearCount, SPECIAL_DAY_ICONS } from '../rules/labels';

interface CountdownRowProps {
  countdown: Countdown;
  highlighted?: boolean;
}

export function CountdownRow({ countdown, highlighted }: CountdownRowProps): ReactElement {
  const formats = useFormats();
  const { open } = useNavigate();
  const { specialDay, date, daysRemaining, isPinned } = countdown;
  const dateLabel = isPast(countdown) ? formats.date(date) : formats.longDay(date);
  const subtitle = [dateLabel, formatYearCount(specialDay, date)].filter(Boolean).join(' · ');
  const countdownLabel = formatCountdown(daysRemaining);

  return (
    <Row
      icon={SPECIAL_DAY_ICONS[specialDay.type]}
      title={specialDay.title}
      subtitle={subtitle}
      strong={daysRemaining === 0}
      tone={isPast(countdown) ? 'muted' : undefined}
      highlighted={highlighted}
      aria-label={[specialDay.title, countdownLabel, subtitle, isPinned && 'pinned'].filter(Boolean).join(', ')}
      trailing={
        <>
          {isPinned && <Icon name="bookmark" size={16} tone="accent" />}
          <Badge label={countdownLabel} tone={isPast(countdown) ? 'muted' : 'accent'} />
        </>
      }
      onPress={() => open({ name: 'SpecialDay', params: { specialDayId: specialDay.id } })}
    />
  );
}
