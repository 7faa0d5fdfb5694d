import type { Section } from '../../../components/listEntries';
import type { Entity } from '../../../services/smartHome/entities';
import { compareStrings, fold } from '../../../utils/text';

const SECTIONS: readonly { domain: Entity['domain']; title: string }[] = [
  { domain: 'light', title: 'Lights' },
  { domain: 'cover', title: 'Blinds and doors' },
  { domain: 'scene', title: 'Scenes' },
];

/** Groups the entities whose name contains `query` by domain, each group sorted by name. */
export function groupEntities(entities: readonly Entity[], query: string): Section<Entity>[] {
  const foldedQuery = fold(query);
  const matches = entities
    .map((entity) => ({ entity, foldedName: fold(entity.name) }))
    .filter(({ foldedName }) => foldedName.includes(foldedQuery))
    .sort((a, b) => compareStrings(a.foldedName, b.foldedName) || compareStrings(a.entity.id, b.entity.id))
    .map(({ entity }) => entity);
  return SECTIONS.map(({ domain, title }) => ({ title, items: matches.filter((entity) => entity.domain === domain) }));
}
