import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { ExpenseEditor } from './components/ExpenseEditor';

export function ExpenseForm({ route: { params } }: ScreenProps<'ExpenseForm'>): ReactElement {
  return <ExpenseEditor {...params} />;
}
