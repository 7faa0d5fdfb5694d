import { useMemo } from 'react';
import { predictEntity, type Command } from '../../../services/smartHome/commands';
import type { Entity } from '../../../services/smartHome/entities';
import type { SmartHomeErrorCode } from '../../../services/smartHome/errors';
import type { SmartHomeConfig } from '../../../services/smartHome/store';
import { useCommands, type SendCommand } from './useCommands';
import { useEntityPolling } from './useEntityPolling';

interface EntitiesState {
  /** The reported entities, and the stored favourites that are not among them. */
  entities: readonly Entity[];
  /** Applies the entity's pending command. It is separate from `entities`, so that a tap does not sort them again. */
  getOptimisticEntity: (entity: Entity) => Entity;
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

  const entities = useMemo(() => {
    const entitiesById = new Map([...config.favourites, ...(reported ?? [])].map((entity) => [entity.id, entity]));
    return [...entitiesById.values()];
  }, [config.favourites, reported]);

  function findPendingCommand(entityId: string): Command | undefined {
    return pendingCommands.find(({ entity, controller }) => entity.id === entityId && !controller.signal.aborted)
      ?.command;
  }

  return {
    entities,
    getOptimisticEntity(entity) {
      const command = findPendingCommand(entity.id);
      return command ? predictEntity(entity, command) : entity;
    },
    isLoading: pollResult === undefined && config.rejection === null,
    errorCode: config.rejection ?? pollResult?.errorCode ?? null,
    hasPendingCommand: (entityId) => findPendingCommand(entityId) !== undefined,
    sendCommand,
  };
}
