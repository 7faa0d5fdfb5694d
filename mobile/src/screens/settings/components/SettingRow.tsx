import type { ComponentProps, ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import type { Destination } from '../../../navigation/routes';
import { useNavigate } from '../../../navigation/useNavigate';

type SettingRowProps = ComponentProps<typeof Row> & { opens: Destination };

export function SettingRow({ opens, ...row }: SettingRowProps): ReactElement {
  const { open } = useNavigate();
  return <Row {...row} trailing={<Icon name="chevron-right" size={18} tone="muted" />} onPress={() => open(opens)} />;
}
