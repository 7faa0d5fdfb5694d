import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { useNavigate } from '../../../navigation/useNavigate';
import { counted } from '../../../utils/text';
import { useBin } from '../hooks/useBin';

/** Opens the bin. Renders nothing while the bin is empty. */
export function BinRow(): ReactElement | null {
  const { open } = useNavigate();
  const { documents } = useBin();
  if (documents.length === 0) return null;

  const summary = counted(documents.length, 'document');
  return (
    <Row
      icon="trash-2"
      tone="muted"
      title="Bin"
      subtitle={summary}
      aria-label={`Bin, ${summary}`}
      trailing={<Icon name="chevron-right" tone="muted" />}
      onPress={() => open({ name: 'DocumentBin' })}
    />
  );
}
