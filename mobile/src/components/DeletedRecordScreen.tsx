import type { ReactElement } from 'react';
import type { Action } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

interface DeletedRecordScreenProps {
  title: string;
  /** Completes "This … has been deleted." */
  noun: string;
  action: Action;
}

/** Replaces the page of a record that no longer exists, such as one that the partner has deleted. */
export function DeletedRecordScreen({ title, noun, action }: DeletedRecordScreenProps): ReactElement {
  return (
    <Screen title={title}>
      <EmptyState icon="trash-2" message={`This ${noun} has been deleted.`} action={action} />
    </Screen>
  );
}
