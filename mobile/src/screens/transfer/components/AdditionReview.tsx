import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { failureMessage } from '../../../components/form/failureMessage';
import { Notice } from '../../../components/Notice';
import { useToast } from '../../../context/ToastContext';
import { counted } from '../../../utils/text';
import type { CalendarPlan, CardsPlan } from '../importing/plan';
import type { ProgressOptions } from '../../../utils/progress';
import { PlanNotes } from './PlanNotes';
import type { ReviewProps } from './reviewProps';
import { SummaryCard } from './SummaryCard';
import { TransferPage } from './TransferPage';
import { TransferProgress } from './TransferProgress';

interface AdditionReviewProps extends ReviewProps<CalendarPlan | CardsPlan> {
  itemCount: number;
  onSave: (options: ProgressOptions) => unknown;
  children: ReactNode;
}

const LABELS = {
  calendar: { icon: 'calendar', title: 'Import events', noun: 'event' },
  cards: { icon: 'credit-card', title: 'Import cards', noun: 'card' },
} as const;

/** The review of a plan that adds to the open household. */
export function AdditionReview(props: AdditionReviewProps): ReactElement {
  const { plan, fileName, itemCount, onSave, onChooseFile, onClose, children } = props;
  const { icon, title, noun } = LABELS[plan.type];
  const showToast = useToast();
  const [progress, setProgress] = useState(0);
  const countLabel = counted(itemCount, noun);
  // On a small screen these lists start below the fold.
  const details = [
    plan.skipped.length > 0 && `${plan.skipped.length} skipped`,
    plan.warnings.length > 0 && `${plan.warnings.length} worth a look`,
    fileName,
  ];
  const saving = useMutation({
    mutationFn: async () => await onSave({ onProgress: setProgress }),
    onSuccess: () => showToast(`${countLabel} added`),
  });

  const buttons = (
    <>
      {saving.error && <Notice variant="error" message={failureMessage(saving.error)} />}
      {itemCount > 0 && (
        <Button label={`Add ${countLabel}`} onPress={() => saving.mutate(undefined, { onSuccess: onClose })} />
      )}
      <Button variant={itemCount > 0 ? 'plain' : 'primary'} label="Choose another file" onPress={onChooseFile} />
    </>
  );

  return (
    <TransferPage
      title={title}
      onClose={onClose}
      footer={saving.isPending || saving.isSuccess ? <TransferProgress label="Adding" fraction={progress} /> : buttons}
    >
      <SummaryCard
        icon={icon}
        title={itemCount > 0 ? `${countLabel} to add` : 'Nothing to add'}
        detail={details.filter(Boolean).join(' · ')}
      />
      {children}
      <PlanNotes plan={plan} />
    </TransferPage>
  );
}
