import { type ReactElement, useState } from 'react';
import { incomingShare, launchShare } from '../../stand-ins/browser/incomingShares';
import { RECIPE_SITE_URLS } from '../../stand-ins/recipeSite';
import { Button } from '../../ui/Button';
import type { PanelProps } from './panel';

const RECIPE_TEXT = `Gran’s flapjacks
Makes 12

Ingredients
- 250 g oats
- 125 g butter
- 3 tbsp golden syrup

Method
1. Melt the butter with the syrup and stir in the oats.
2. Press into a tin and bake at 180 °C for 20 minutes.`;

const EXAMPLES = [
  { label: 'A recipe page', text: RECIPE_SITE_URLS.recipe },
  { label: 'A recipe as text', text: RECIPE_TEXT },
  { label: 'A page without a recipe', text: RECIPE_SITE_URLS.noRecipe },
  { label: 'An error page', text: RECIPE_SITE_URLS.notFound },
  { label: 'A page that never answers', text: RECIPE_SITE_URLS.unresponsive },
  { label: 'A page that is too large', text: RECIPE_SITE_URLS.oversized },
];

export function SharePanel({ device, restart }: PanelProps): ReactElement {
  const [text, setText] = useState(RECIPE_SITE_URLS.recipe);
  const isExample = EXAMPLES.some((example) => example.text === text);
  const isEmpty = text.trim() === '';

  function handleColdStart(): void {
    device.set(launchShare, text);
    restart();
  }

  return (
    <>
      <select aria-label="Example" value={isExample ? text : ''} onChange={(event) => setText(event.target.value)}>
        {EXAMPLES.map((example) => (
          <option key={example.label} value={example.text}>
            {example.label}
          </option>
        ))}
        <option value="">Your own</option>
      </select>
      <textarea aria-label="Text to share" rows={2} value={text} onChange={(event) => setText(event.target.value)} />
      <Button
        label="Share"
        icon="share"
        isPrimary
        isDisabled={isEmpty}
        onPress={() => device.send(incomingShare, text)}
      />
      <Button label="Share with the app closed" isDisabled={isEmpty} onPress={handleColdStart} />
      <p className="hint">Most real sites do not let a browser page read them. A phone has no such limit.</p>
    </>
  );
}
