import type { ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { CookingLine } from './CookingLine';

export function StepsCard({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <Card icon="list" title="Method" divided>
      {steps.map((step, index) => (
        <CookingLine key={`${index}/${step}`} stepNumber={index + 1} text={step} />
      ))}
    </Card>
  );
}
