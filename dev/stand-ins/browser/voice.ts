import type { Voice } from '@twofold/mobile/src/services/ports/voice';
import type { Device } from '../../device/device';
import { MemoryVoice } from '../memoryVoice';
import type { IntentPorts } from '../voice/addShoppingItem';
import { createGoogleAssistant, createSiri, type PhraseHandler } from '../voice/assistants';
import { webCryptography } from '../webCryptography';
import { browserBackend } from './backend';
import { browserClock } from './clock';
import { browserKeychain } from './keychain';
import { browserLifecycle } from './lifecycle';
import { tappedLink } from './links';
import { type AssistantName, spokenPhrase, voiceState } from './voiceControls';

export function createBrowserVoice(device: Device): Voice {
  const voice = new MemoryVoice(browserLifecycle(device));
  voice.state.setState(device.get(voiceState));
  voice.state.subscribe((state) => device.set(voiceState, state));

  const ports: IntentPorts = {
    clock: browserClock(device),
    connectBackend: browserBackend(device),
    cryptography: webCryptography,
    keychain: browserKeychain(device),
    voice,
  };
  const handlers: Record<AssistantName, PhraseHandler> = {
    siri: createSiri(ports),
    google: createGoogleAssistant(ports, (url) => device.send(tappedLink, url)),
  };
  device.on(spokenPhrase, ({ assistant, phrase }) => void handlers[assistant](phrase));
  return voice;
}
