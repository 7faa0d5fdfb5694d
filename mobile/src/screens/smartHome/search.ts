import type { SearchContext, SearchEntry } from '../../navigation/search/searchIndex';
import { getSmartHomeStore } from '../../services/smartHome/store';
import { getCachedEntities } from './hooks/entityCache';

const DOMAIN_LABELS = { light: 'Light', cover: 'Blind or door', scene: 'Scene' } as const;

/** The favourites and the entities of the last poll. It sends no request. */
export function listSearchEntries({ ports, queryClient }: SearchContext): SearchEntry[] {
  const config = getSmartHomeStore(ports).getConfig();
  if (!config) return [];
  const entitiesById = new Map(
    [...config.favourites, ...getCachedEntities(queryClient)].map((entity) => [entity.id, entity]),
  );
  return [...entitiesById.values()].map(({ id, name, domain }) => ({
    id,
    title: name,
    getSummary: () => ({
      details: [DOMAIN_LABELS[domain]],
      destination: { name: 'SmartHome', params: { highlightId: id } },
    }),
  }));
}
