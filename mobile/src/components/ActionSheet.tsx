import type { ReactElement } from 'react';
import type { Action } from './Button';
import { Card } from './Card';
import { Row } from './Row';
import { Sheet } from './Sheet';

export interface SheetAction extends Action {
  destructive?: boolean;
}

interface ActionSheetProps {
  visible?: boolean;
  title: string;
  actions: readonly SheetAction[];
  /** Also called just before the chosen action. */
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheet }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <Card divided>
        {actions.map(({ label, icon, destructive, onPress }) => (
          <Row
            key={label}
            icon={icon}
            title={label}
            tone={destructive ? 'danger' : undefined}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
      </Card>
    </Sheet>
  );
}
