import type { Module } from '@twofold/mobile/src/services/session/state';
import type { Kind } from '@twofold/mobile/src/services/store/kind';
import { samples } from '../sample';
import { areaKinds } from './areaKinds';

/** Replaces `areas` for a session in Node: it stores `kinds` and seeds the same records as the app. */
export function createAreaModules(kinds: readonly Kind[] = areaKinds): Module[] {
  return [{ kinds }, ...samples.map(({ seed }) => ({ kinds: [], seed }))];
}
