import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Toggle } from '../../components/Toggle';
import { useRecords } from '../../hooks/useRecords';
import { useAreas, useVisibleAreas } from '../../navigation/AreasContext';
import { setModuleVisible } from './edits';

export function ModulesScreen(): ReactElement {
  const records = useRecords();
  const modules = useAreas().filter(({ isEssential }) => !isEssential);
  const visible = useVisibleAreas();

  return (
    <Screen title="Modules">
      <Text tone="muted">
        Hide what you do not use, on both phones. Its reminders stop, nothing is deleted, and you can show it again at
        any time.
      </Text>
      <Card divided>
        {modules.map((area) => (
          <Row
            key={area.id}
            icon={area.icon}
            title={area.title}
            trailing={
              <Toggle
                label={area.title}
                value={visible.includes(area)}
                onChange={(isVisible) => setModuleVisible(records, area.id, isVisible)}
              />
            }
          />
        ))}
      </Card>
    </Screen>
  );
}
