import { useCallback, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { Frame } from '../../components/Frame';
import { ModalHeader } from '../../components/ModalHeader';
import { Scroller } from '../../components/Scroller';
import { useToast } from '../../context/ToastContext';
import { useRecords } from '../../hooks/useRecords';
import { useRecordsQuery } from '../../hooks/useRecordsQuery';
import { useToday } from '../../hooks/useToday';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import type { Records } from '../../services/store/records';
import { themedStyles } from '../../theme';
import { EventSummary } from './components/EventSummary';
import { MissingEvent } from './components/MissingEvent';
import { PhoneCalendarButton } from './components/PhoneCalendarButton';
import { deleteEvent } from './edits/deleteEvent';
import { useScopePrompt } from './hooks/useScopePrompt';
import { calendarKinds } from './kinds';
import { listDeleteScopes } from './rules/eventEdit';
import { loadOccurrence } from './rules/queries';
import { getReference, isRepeating, type Occurrence } from './rules/series';

export function EventScreen({ route: { params } }: ScreenProps<'Event'>): ReactElement {
  const styles = useStyles();
  const records = useRecords();
  const today = useToday();
  const showToast = useToast();
  const { open, back } = useNavigate();
  const { requestScope, scopeSheet } = useScopePrompt('delete');
  const query = useCallback((store: Records) => loadOccurrence(store, params, today), [params, today]);
  // Keeps the content in place while the screen closes after a deletion.
  const [deletedOccurrence, setDeletedOccurrence] = useState<Occurrence>();
  const occurrence = useRecordsQuery(calendarKinds, query) ?? deletedOccurrence;
  if (!occurrence) return <MissingEvent />;

  async function handleDelete(target: Occurrence): Promise<void> {
    if (deletedOccurrence) return;
    const scope = isRepeating(target.segment) ? await requestScope(listDeleteScopes(target)) : 'all';
    if (!scope) return;
    setDeletedOccurrence(target);
    const onUndo = deleteEvent(records, target, scope);
    showToast(`${target.title} deleted`, onUndo && { onUndo });
    back();
  }

  return (
    <Frame
      footer={
        <Columns>
          <Button variant="danger" icon="trash-2" label="Delete" onPress={() => handleDelete(occurrence)} />
          <Button
            icon="edit-2"
            label="Edit"
            onPress={() => open({ name: 'EditEventForm', params: getReference(occurrence) })}
          />
        </Columns>
      }
    >
      <ModalHeader title="Event" onClose={back} />
      <Scroller contentContainerStyle={styles.content}>
        <EventSummary occurrence={occurrence} />
        <PhoneCalendarButton occurrence={occurrence} />
      </Scroller>
      {scopeSheet}
    </Frame>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
}));
