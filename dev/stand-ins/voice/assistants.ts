import { createAppLink } from '@twofold/mobile/src/services/links/appLinks';
import { collapseWhitespace, fold } from '@twofold/mobile/src/utils/text';
import { addShoppingItem, type IntentPorts } from './addShoppingItem';

const FOLLOW_UP_QUESTION = 'What would you like to add?';
const UNRECOGNISED_REPLY = 'That is not one of Twofold’s phrases.';

const PHRASE_PATTERN = /^add (?:(.+?) )??(?:to (?:the |my )?shopping list in|to|in) (?:twofold|the app)\.?$/i;
const PLACEHOLDERS = ['something', 'an item'];

export type PhraseHandler = (phrase: string) => Promise<void> | void;

/** Siri recognises only a published name inside a phrase. Otherwise it asks, and the next phrase is the item. */
export function createSiri(ports: IntentPorts): PhraseHandler {
  const { voice } = ports;

  return async (phrase) => {
    const { itemNames, spokenText } = voice.state.getState();
    const itemName = parseItemName(phrase);
    if (itemName === null) {
      const isAnswer = spokenText === FOLLOW_UP_QUESTION;
      return voice.speak(isAnswer ? await addShoppingItem(ports, phrase) : UNRECOGNISED_REPLY);
    }
    const knownName = itemNames.find((name) => fold(name) === fold(itemName));
    voice.speak(knownName ? await addShoppingItem(ports, knownName) : FOLLOW_UP_QUESTION);
  };
}

/** Mirrors `VoiceActivity.kt`. The app speaks the confirmation. */
export function createGoogleAssistant(ports: IntentPorts, openLink: (url: string) => void): PhraseHandler {
  const { clock, cryptography, voice } = ports;

  return (phrase) => {
    const text = parseItemName(phrase);
    if (text === null) return voice.speak(UNRECOGNISED_REPLY);
    if (text === '') return openLink(createAppLink('add-item'));
    const createdAt = new Date(clock.now()).toISOString();
    voice.writeInboxFile(cryptography.randomId(), { text, createdAt, needsReply: true });
    openLink(createAppLink('shopping'));
  };
}

/** Empty for a phrase that names no item, and null for a phrase that is not Twofold's. */
function parseItemName(phrase: string): string | null {
  const match = PHRASE_PATTERN.exec(collapseWhitespace(phrase));
  if (!match) return null;
  const [, itemName = ''] = match;
  return PLACEHOLDERS.includes(itemName.toLowerCase()) ? '' : itemName;
}
