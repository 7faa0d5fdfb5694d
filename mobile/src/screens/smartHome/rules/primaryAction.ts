import type { ButtonAction } from '../../../services/smartHome/commands';
import type { Entity } from '../../../services/smartHome/entities';

/** In order of preference. */
const ACTIONS_BY_STATE = new Map<string, readonly ButtonAction[]>([
  ['closed', ['open']],
  ['open', ['close']],
  ['opening', ['stop', 'close']],
  ['closing', ['stop', 'open']],
]);

/** The one action of a cover's tile on Today. Null if the state implies none, or the cover does not support it. */
export function getPrimaryCoverAction({ state, actions }: Entity): ButtonAction | null {
  return ACTIONS_BY_STATE.get(state)?.find((action) => actions.includes(action)) ?? null;
}
