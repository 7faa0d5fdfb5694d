import type { ReactElement, ReactNode } from 'react';
import { Row } from '../components/Row';
import type { IconName } from '../theme';
import type { Destination } from './routes';
import type { Summary } from './summary';

interface SummaryRowProps {
  summary: Summary;
  defaultIcon: IconName;
  trailing?: ReactNode;
  onSelect: (destination: Destination) => void;
}

export function SummaryRow({ summary, defaultIcon, trailing, onSelect }: SummaryRowProps): ReactElement {
  return (
    <Row
      icon={summary.icon ?? defaultIcon}
      title={summary.title}
      subtitle={summary.details.filter(Boolean).join(' · ')}
      subtitleTone={summary.isOverdue ? 'danger' : 'muted'}
      value={summary.value}
      trailing={trailing}
      onPress={() => onSelect(summary.destination)}
    />
  );
}
