import type { ReactElement } from 'react';
import { TEST_TOKEN } from '../../stand-ins/homeAssistant/token';
import { STAND_IN_URL } from '../../stand-ins/homeAssistant/url';
import { Button } from '../../ui/Button';

export function HomeAssistantPanel(): ReactElement {
  if (!STAND_IN_URL) return <p className="hint">Start the preview with “npm run dev” to get a stand-in server.</p>;
  return (
    <>
      <p className="hint">A stand-in server is running. On the phone, open Smart home and connect with these.</p>
      <CopyableValue label="Stand-in address" buttonLabel="Copy address" value={STAND_IN_URL} />
      <CopyableValue label="Test token" buttonLabel="Copy token" value={TEST_TOKEN} />
    </>
  );
}

function CopyableValue({ label, buttonLabel, value }: Record<'label' | 'buttonLabel' | 'value', string>): ReactElement {
  return (
    <>
      <label className="field">
        {label}
        <input readOnly value={value} onFocus={(event) => event.target.select()} />
      </label>
      <Button icon="copy" label={buttonLabel} onPress={() => void navigator.clipboard.writeText(value)} />
    </>
  );
}
