import { useState, type ReactElement } from 'react';
import { MemberChoice } from '../../../components/MemberChoice';
import { useHome } from '../../../context/HomeContext';
import { usePorts } from '../../../context/PortsContext';
import { useFormats } from '../../../hooks/useFormats';
import { usePeople } from '../../../hooks/usePeople';
import { BOTH } from '../../../services/household/people';
import { getLocalSpan } from '../../calendar/exports';
import { importEvents } from '../importing/calendarImport';
import type { CalendarPlan } from '../importing/plan';
import { AdditionReview } from './AdditionReview';
import { EntriesCard } from './EntriesCard';
import type { ReviewProps } from './reviewProps';

export function CalendarReview(props: ReviewProps<CalendarPlan>): ReactElement {
  const { plan } = props;
  const { records } = useHome();
  const { clock } = usePorts();
  const formats = useFormats();
  const { me, current } = usePeople();
  const [participant, setParticipant] = useState(me.id);

  function describeDraft({ fields }: CalendarPlan['drafts'][number]): { title: string; subtitle: string } {
    const { firstDate } = getLocalSpan(fields.timing, clock.timeZone());
    const date = formats.date(firstDate);
    return { title: fields.title, subtitle: fields.rule ? `From ${date} · Repeats` : date };
  }

  return (
    <AdditionReview
      {...props}
      itemCount={plan.drafts.length}
      onSave={(options) => importEvents(records, plan, participant, options)}
    >
      {plan.drafts.length > 0 && (
        <MemberChoice
          label="Whose events are these?"
          hint="You both see them. Reminders go to whoever they are for."
          members={current}
          otherOption={{ value: BOTH, label: 'Both', icon: 'users' }}
          value={participant}
          onChange={setParticipant}
        />
      )}
      <EntriesCard icon="plus-circle" title="New" items={plan.drafts} describeItem={describeDraft} />
    </AdditionReview>
  );
}
