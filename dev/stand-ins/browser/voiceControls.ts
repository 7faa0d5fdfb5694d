import type { Setting, Signal } from '../../device/device';
import { EMPTY_VOICE_STATE, type VoiceState } from '../memoryVoice';

// Separate from voice.ts, whose imports need a browser: journeys load this file in Node.

export type AssistantName = 'siri' | 'google';

export const voiceState: Setting<VoiceState> = { name: 'voiceState', initial: EMPTY_VOICE_STATE };
/** Handled outside the app, so it also works while the app is closed. */
export const spokenPhrase: Signal<{ assistant: AssistantName; phrase: string }> = { name: 'spokenPhrase' };
