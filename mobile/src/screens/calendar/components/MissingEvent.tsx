import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { Frame } from '../../../components/Frame';
import { useNavigate } from '../../../navigation/useNavigate';

export function MissingEvent(): ReactElement {
  const { back } = useNavigate();
  return (
    <Frame>
      <EmptyState
        icon="calendar"
        message="This event has been moved or deleted."
        action={{ label: 'Close', onPress: back }}
      />
    </Frame>
  );
}
