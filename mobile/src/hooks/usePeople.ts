import { requiredContext } from '../context/requiredContext';
import type { People } from '../services/household/people';

/** A context, because nearly every row reads it, and each would otherwise subscribe to the store and the syncer. */
export const [PeopleContextProvider, usePeople] = requiredContext<People>('People');
