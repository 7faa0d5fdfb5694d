import { useState, type ReactElement } from 'react';
import { Field } from '../../../components/form/Field';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { TextLink } from '../../../components/TextLink';
import { serverLabel } from '../../../services/session/serverAddress';
import type { IconName, Tone } from '../../../theme';
import { useServerHealth, type ServerHealth } from '../hooks/useServerHealth';
import { ServerSheet } from './ServerSheet';

const PURPOSE = 'It passes your changes between the two phones, and cannot read them.';

const LOOKS: Record<ServerHealth, { icon: IconName; tone: Tone; title: string; advice: string }> = {
  unset: { icon: 'server', tone: 'muted', title: 'No server chosen', advice: PURPOSE },
  checking: { icon: 'server', tone: 'muted', title: 'Checking the server', advice: PURPOSE },
  answers: { icon: 'check-circle', tone: 'done', title: 'The server answers', advice: PURPOSE },
  silent: {
    icon: 'cloud-off',
    tone: 'danger',
    title: 'The server does not answer',
    advice: 'Check the address and your signal. Twofold works meanwhile and syncs later.',
  },
};

interface ServerCheckProps {
  serverUrl: string;
  onChange: (serverUrl: string) => unknown;
}

/** Whether the server answers, and the way to choose another. */
export function ServerCheck({ serverUrl, onChange }: ServerCheckProps): ReactElement {
  const { icon, tone, title, advice } = LOOKS[useServerHealth(serverUrl)];
  const [isChanging, setIsChanging] = useState(false);

  return (
    <Field hint={advice}>
      <Row
        leading={<Icon name={icon} tone={tone} />}
        title={title}
        subtitle={serverLabel(serverUrl)}
        trailing={<TextLink label={serverUrl ? 'Change' : 'Choose'} onPress={() => setIsChanging(true)} />}
      />
      {isChanging && <ServerSheet serverUrl={serverUrl} onChange={onChange} onClose={() => setIsChanging(false)} />}
    </Field>
  );
}
