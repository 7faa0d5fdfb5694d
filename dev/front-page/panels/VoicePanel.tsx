import { type ReactElement, useState } from 'react';
import { useSetting } from '../../device/useSetting';
import { type AssistantName, spokenPhrase, voiceState } from '../../stand-ins/browser/voiceControls';
import { Button } from '../../ui/Button';
import { Form } from '../../ui/Form';
import type { PanelProps } from './panel';

export function VoicePanel({ device }: PanelProps): ReactElement {
  const [assistant, setAssistant] = useState<AssistantName>('siri');
  const [phrase, setPhrase] = useState('Add eggs to shopping list in Twofold');
  const [{ inbox, itemNames, spokenText }] = useSetting(device, voiceState);

  return (
    <>
      <Form className="stack" onSubmit={() => device.send(spokenPhrase, { assistant, phrase })}>
        <select
          aria-label="Assistant"
          value={assistant}
          onChange={(event) => setAssistant(event.target.value === 'google' ? 'google' : 'siri')}
        >
          <option value="siri">Siri</option>
          <option value="google">Google Assistant</option>
        </select>
        <textarea
          aria-label="Phrase"
          rows={2}
          required
          value={phrase}
          onChange={(event) => setPhrase(event.target.value)}
        />
        <Button label="Say it" icon="mic" isPrimary />
      </Form>
      {spokenText && <output aria-label="Spoken reply">“{spokenText}”</output>}
      <p className="hint">
        Names that Siri knows: {itemNames.length}. Items waiting for the app: {inbox.length}.
      </p>
    </>
  );
}
