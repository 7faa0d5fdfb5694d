import type { QueryClient } from '@tanstack/react-query';
import type { Entity } from '../../../services/smartHome/entities';
import type { SmartHomeErrorCode } from '../../../services/smartHome/errors';

/** A failure is part of the data, because TanStack Query resets `error` whenever a query without data refetches. */
export interface PollResult {
  /** From the last successful read. */
  entities: readonly Entity[];
  errorCode: SmartHomeErrorCode | null;
}

export const ENTITIES_QUERY_KEY = ['smartHome', 'entities'];

export function getCachedEntities(queryClient: QueryClient): readonly Entity[] {
  return queryClient.getQueryData<PollResult>(ENTITIES_QUERY_KEY)?.entities ?? [];
}

export function setCachedEntities(queryClient: QueryClient, entities: readonly Entity[]): void {
  // A poll that started earlier would overwrite them with older states.
  void queryClient.cancelQueries({ queryKey: ENTITIES_QUERY_KEY });
  queryClient.setQueryData<PollResult>(ENTITIES_QUERY_KEY, { entities, errorCode: null });
}
