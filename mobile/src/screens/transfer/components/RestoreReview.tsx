import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { failureMessage } from '../../../components/form/failureMessage';
import { MemberChoice } from '../../../components/MemberChoice';
import { Notice } from '../../../components/Notice';
import { usePorts } from '../../../context/PortsContext';
import { useSessionState } from '../../../context/SessionContext';
import { useFormats } from '../../../hooks/useFormats';
import { findRestoreError } from '../../../services/session/restoration';
import { wallClockAt } from '../../../utils/zones';
import type { RestorePlan } from '../importing/plan';
import { PlanNotes } from './PlanNotes';
import { RestoreContents } from './RestoreContents';
import type { ReviewProps } from './reviewProps';
import { SummaryCard } from './SummaryCard';
import { TransferPage } from './TransferPage';

interface RestoreReviewProps extends ReviewProps<RestorePlan> {
  serverField?: ReactNode;
  onRestore: (memberId: string) => Promise<void>;
}

const ALREADY_IMPORTED = 'Nothing to add: your household already has everything in this export.';

export function RestoreReview({
  plan,
  serverField,
  onRestore,
  onChooseFile,
  onClose,
}: RestoreReviewProps): ReactElement {
  const { members, householdName, hasPrivateRecords } = plan;
  const { exportedAt, exportedBy } = plan.archive.manifest;
  const { clock } = usePorts();
  const formats = useFormats();
  const sessionError = findRestoreError(useSessionState());
  const errorMessage = plan.isAlreadyImported ? ALREADY_IMPORTED : sessionError;
  // No default, because a wrong choice would give one person the other's debts and tasks.
  const [memberId, setMemberId] = useState(members.length === 1 ? members[0]?.id : undefined);
  const [isChoiceMissing, setIsChoiceMissing] = useState(false);
  const restoring = useMutation({ mutationFn: onRestore });

  const exporterName = members.find(({ id }) => id === exportedBy)?.displayName ?? 'your partner';
  const exportDate = formats.date(wallClockAt(Date.parse(exportedAt), clock.timeZone()).date);

  function handleRestore(): void {
    if (memberId) restoring.mutate(memberId);
    else setIsChoiceMissing(true);
  }

  return (
    <TransferPage
      title="Restore household"
      onClose={onClose}
      footer={
        <>
          {isChoiceMissing && !memberId && <Notice variant="error" message="Choose which of you has this phone." />}
          {restoring.error && <Notice variant="error" message={failureMessage(restoring.error)} />}
          {!errorMessage && <Button label="Restore" busy={restoring.isPending} onPress={handleRestore} />}
          <Button variant={errorMessage ? 'primary' : 'plain'} label="Choose another file" onPress={onChooseFile} />
        </>
      }
    >
      <SummaryCard icon="home" title={householdName} detail={`Exported on ${exportDate} by ${exporterName}`} />
      {errorMessage ? (
        <Notice message={errorMessage} />
      ) : (
        <MemberChoice
          label="Which one are you?"
          hint="It becomes a new household of your own. Invite your partner afterwards, and they get their history back."
          members={members}
          value={memberId}
          onChange={setMemberId}
        />
      )}
      {hasPrivateRecords && memberId !== undefined && memberId !== exportedBy && (
        <Notice
          message={`The Today layout and favourite cards in this export are ${exporterName}’s, and are left out.`}
        />
      )}
      <PlanNotes plan={plan} />
      {serverField}
      <RestoreContents plan={plan} />
    </TransferPage>
  );
}
