import { useDeferredValue } from 'react';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';

/**
 * Asks before the screen closes while `hasDraft` is true. A change updates a context of every navigator, so it is
 * deferred, and in a component of its own it does not render the field again.
 */
export function DraftGuard({ hasDraft }: { hasDraft: boolean }): null {
  useDiscardGuard(useDeferredValue(hasDraft));
  return null;
}
