import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { useRecords } from '../../../hooks/useRecords';
import { useNavigate } from '../../../navigation/useNavigate';
import type { CheckedStep } from '../hooks/useSetupSteps';

export function SetupChecklist({ steps }: { steps: readonly CheckedStep[] }): ReactElement {
  const records = useRecords();
  const { open } = useNavigate();

  return (
    <Card icon="home" title="Make yourselves at home" divided>
      {steps.map(({ label, hint, icon, destination, isDone }) =>
        isDone ? (
          <Row key={label} title={label} value="Done" struck leading={<Icon name="check-circle" tone="done" />} />
        ) : (
          <Row
            key={label}
            icon={icon}
            title={label}
            subtitle={hint}
            trailing={<Icon name="chevron-right" tone="muted" />}
            onPress={() => open(destination(records))}
          />
        ),
      )}
    </Card>
  );
}
