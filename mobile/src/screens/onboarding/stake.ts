import { hasPartner, holdsOnlyDefaults } from '../../services/session/contents';
import type { SessionState } from '../../services/session/state';

/** What this phone would give up by joining another household. One that is not open may hold anything. */
export function stakeOf(state: SessionState): 'nothing' | 'content' | 'partner' {
  if ('home' in state && hasPartner(state.home)) return 'partner';
  const isEmpty = state.stage === 'onboarding' || (state.stage === 'open' && holdsOnlyDefaults(state.home));
  return isEmpty ? 'nothing' : 'content';
}
