import type { CardSetting } from '../kinds';

/** Areas that are not listed follow in menu order. */
const DEFAULT_ORDER = ['calendar', 'tasks', 'meals', 'specialDays', 'budget'];

/** `saved`, followed by a visible card for each of `areaIds` that it omits. */
export function addMissingCards(saved: readonly CardSetting[], areaIds: readonly string[]): CardSetting[] {
  const orderedIds = new Set([...DEFAULT_ORDER.filter((id) => areaIds.includes(id)), ...areaIds]);
  const missingIds = [...orderedIds].filter((id) => !saved.some(({ areaId }) => areaId === id));
  return [...saved, ...missingIds.map((areaId) => ({ areaId, isVisible: true }))];
}

/** Moves the card of `areaId` to the index of the card of `targetAreaId`. */
export function moveCard(cards: readonly CardSetting[], areaId: string, targetAreaId: string): CardSetting[] {
  const targetIndex = cards.findIndex((card) => card.areaId === targetAreaId);
  const reordered = cards.filter((card) => card.areaId !== areaId);
  reordered.splice(targetIndex, 0, ...cards.filter((card) => card.areaId === areaId));
  return reordered;
}

export function setCardVisibility(cards: readonly CardSetting[], areaId: string, isVisible: boolean): CardSetting[] {
  return cards.map((card) => (card.areaId === areaId ? { ...card, isVisible } : card));
}
