import { parseEntities } from '@twofold/mobile/src/services/smartHome/entities';
import { getSmartHomeStore } from '@twofold/mobile/src/services/smartHome/store';
import { DEFAULT_STATES } from '../stand-ins/homeAssistant/states';
import { TEST_TOKEN } from '../stand-ins/homeAssistant/token';
import type { Sample } from './sample';

/** Connects both phones to the Home Assistant stand-in at `baseUrl`, with one favourite of each domain. */
export function createSmartHomeSample(baseUrl: string): Sample {
  return {
    kinds: [],
    async fill({ owner, partner }) {
      const entities = parseEntities(DEFAULT_STATES);
      const favourites = ['light', 'cover', 'scene'].flatMap(
        (name) => entities.find(({ domain }) => domain === name) ?? [],
      );
      for (const phone of [owner, partner]) {
        const store = getSmartHomeStore(phone);
        await store.saveConnection({ baseUrl, token: TEST_TOKEN }, entities);
        for (const favourite of favourites) await store.setFavourite(favourite, true);
      }
    },
  };
}
