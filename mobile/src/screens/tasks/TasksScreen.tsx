import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ItemList } from '../../components/ItemList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { usePeople } from '../../hooks/usePeople';
import type { ScreenProps } from '../../navigation/routes';
import { useNavigate } from '../../navigation/useNavigate';
import { themedStyles } from '../../theme';
import { QuickAddTask } from './components/QuickAddTask';
import { TaskRow } from './components/TaskRow';
import { useFrozenValue } from './hooks/useFrozenValue';
import { useTaskSections } from './hooks/useTaskSections';
import { useWallClock } from './hooks/useWallClock';
import type { Task } from './kinds';

type Filter = 'mine' | 'partner' | 'all';

const getTaskId = (task: Task): string => task.id;

export function TasksScreen({ route: { params } }: ScreenProps<'Tasks'>): ReactElement {
  const styles = useStyles();
  const { me, partner } = usePeople();
  const { open } = useNavigate();
  const now = useWallClock();
  const [view, setView] = useState<{ filter: Filter; highlightId?: string }>({ filter: 'all', ...params });

  // Navigating to a task resets the filter, which might exclude it.
  const [appliedParams, setAppliedParams] = useState(params);
  if (params !== appliedParams) {
    setAppliedParams(params);
    if (params) setView({ filter: 'all', ...params });
  }

  const member = { mine: me, partner, all: null }[view.filter];
  const assigneeId = (member ?? me).id;
  const { sections: latestSections, showMoreDone } = useTaskSections(member?.id ?? null, now, view.highlightId);
  const { value: sections, freeze, unfreeze } = useFrozenValue(latestSections);

  function changeView(filter: Filter, highlightId?: string): void {
    unfreeze();
    setView({ filter, highlightId });
  }

  return (
    <Screen
      title="Tasks"
      scroll={false}
      footer={<QuickAddTask assigneeId={assigneeId} now={now} onAdd={(taskId) => changeView(view.filter, taskId)} />}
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
            onChange={changeView}
          />
        </View>
      )}
      {sections.some(({ items }) => items.length > 0) ? (
        <ItemList
          sections={sections}
          counted={false}
          keyOf={getTaskId}
          highlightKey={view.highlightId}
          renderItem={({ id }, highlighted) => (
            <TaskRow taskId={id} now={now} highlighted={highlighted} onToggle={freeze} />
          )}
          footer={showMoreDone && <Button variant="plain" label="Show earlier" onPress={showMoreDone} />}
        />
      ) : (
        <EmptyState
          icon="check-circle"
          message={
            member
              ? `Nothing for ${member === me ? 'you' : member.displayName} to do.`
              : 'Nothing to do. Try “Bins every Tuesday”.'
          }
          action={{
            label: 'Add a task',
            icon: 'plus',
            onPress: () => open({ name: 'TaskForm', params: { assigneeId } }),
          }}
        />
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ spacing }) => ({
  filter: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
}));
