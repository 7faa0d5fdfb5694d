import type { ReactElement } from 'react';
import type { ImportNote } from '../../calendar/exports';
import type { ImportPlan } from '../importing/plan';
import { EntriesCard } from './EntriesCard';

function describeNote({ title, reason }: ImportNote): { title: string; subtitle: string } {
  return { title, subtitle: reason };
}

export function PlanNotes({ plan }: { plan: ImportPlan }): ReactElement {
  return (
    <>
      <EntriesCard icon="alert-triangle" title="Worth a look" items={plan.warnings} describeItem={describeNote} />
      <EntriesCard icon="slash" title="Skipped" items={plan.skipped} describeItem={describeNote} />
    </>
  );
}
