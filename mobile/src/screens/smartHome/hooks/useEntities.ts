import { useMemo } from 'react';
import { predictEntity } from '../../../services/smartHome/commands';
import type { Entity } from '../../../services/smartHome/entities';
import type { SmartHomeErrorCode } from '../../../services/smartHome/errors';
import type { SmartHomeConfig } from '../../../services/smartHome/store';
import { useCommands, type SendCommand } from './useCommands';
import { useEntityPolling } from './useEntityPolling';

interface EntitiesState {
  /** The reported entities and the stored favourites, with the optimistic state of pending commands. */
  entitiesById: ReadonlyMap<string, Entity>;
  isLoading: boolean;
  /** While it is set, all controls are disabled. */
  errorCode: SmartHomeErrorCode | null;
  hasPendingCommand: (entityId: string) => boolean;
  sendCommand: SendCommand;
}

export function useEntities(config: SmartHomeConfig): EntitiesState {
  const pollResult = useEntityPolling(config);
  const { pendingCommands, sendCommand } = useCommands();
  const reported = pollResult?.entities;

  const entitiesById = useMemo(() => {
    const entities = new Map([...config.favourites, ...(reported ?? [])].map((entity) => [entity.id, entity]));
    for (const { entity, command, controller } of pendingCommands) {
      const current = entities.get(entity.id);
      if (current && !controller.signal.aborted) entities.set(entity.id, predictEntity(current, command));
    }
    return entities;
  }, [config.favourites, reported, pendingCommands]);

  return {
    entitiesById,
    isLoading: pollResult === undefined && config.rejection === null,
    errorCode: config.rejection ?? pollResult?.errorCode ?? null,
    hasPendingCommand: (entityId) => pendingCommands.some(({ entity }) => entity.id === entityId),
    sendCommand,
  };
}
