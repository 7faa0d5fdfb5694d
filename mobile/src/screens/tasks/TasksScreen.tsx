import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useToast } from '../../context/ToastContext';
import type { RowHighlighter } from '../../hooks/useHighlightRequest';
import { useParamsChange } from '../../hooks/useParamsChange';
import { usePeople } from '../../hooks/usePeople';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { themedStyles } from '../../theme';
import { QuickAddTask } from './components/QuickAddTask';
import { TaskList } from './components/TaskList';
import { taskKind } from './kinds';

type Filter = 'mine' | 'partner' | 'all';

export function TasksScreen({ route: { params } }: ScreenProps<'Tasks'>): ReactElement {
  const styles = useStyles();
  const records = useRecords();
  const showToast = useToast();
  const { me, partner } = usePeople();
  const { open } = useNavigate();
  const list = useRef<RowHighlighter>(null);
  const [view, setView] = useState<{ filter: Filter; highlightId?: string }>({ filter: 'all', ...params });

  // Navigating to a task resets the filter, which might exclude it.
  useParamsChange(params, () => {
    if (params) setView({ filter: 'all', ...params });
  });

  // A notification can be tapped after its task was deleted.
  useEffect(() => {
    if (params?.highlightId && !records.get(taskKind, params.highlightId)) showToast('This task has been deleted.');
  }, [params, records, showToast]);

  const member = { mine: me, partner, all: null }[view.filter];
  const assigneeId = (member ?? me).id;

  return (
    <Screen
      title="Tasks"
      scroll={false}
      footer={<QuickAddTask assigneeId={assigneeId} onAdd={(taskId) => list.current?.highlightRow(taskId)} />}
    >
      {partner && (
        <View style={styles.filter}>
          <SegmentedControl<Filter>
            label="Whose tasks"
            options={[
              { value: 'mine', label: 'Mine' },
              { value: 'partner', label: `${partner.displayName}’s` },
              { value: 'all', label: 'All' },
            ]}
            value={view.filter}
            onChange={(filter) => setView({ filter })}
          />
        </View>
      )}
      <TaskList
        key={view.filter}
        ref={list}
        memberId={member?.id ?? null}
        highlightRequest={view}
        empty={
          <EmptyState
            icon="check-circle"
            message={
              member
                ? `Nothing for ${member === me ? 'you' : member.displayName} to do.`
                : 'Nothing to do. Try “Bins every Tuesday”.'
            }
            action={{
              label: 'Add a task',
              variant: 'tinted',
              icon: 'plus',
              onPress: () => open({ name: 'TaskForm', params: { assigneeId } }),
            }}
          />
        }
      />
    </Screen>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  filter: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
