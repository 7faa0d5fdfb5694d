import { useMutation, useMutationState, useQueryClient, type Mutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useConfirm } from '../../../context/ConfirmContext';
import { usePorts } from '../../../context/PortsContext';
import { useToast } from '../../../context/ToastContext';
import { isConfirmationRequired, type Command } from '../../../services/smartHome/commands';
import type { Entity } from '../../../services/smartHome/entities';
import { getErrorCode } from '../../../services/smartHome/errors';
import { runCommand } from '../../../services/smartHome/runCommand';
import { createConfirmation, formatCommandError } from '../rules/messages';
import { ENTITIES_QUERY_KEY, getCachedEntities, setCachedEntities } from './entityCache';

interface PendingCommand {
  /** As last reported, without any optimistic state. */
  entity: Entity;
  command: Command;
  /** Aborted when a newer command for the same entity supersedes this one, or the app enters the background. */
  controller: AbortController;
}

export type SendCommand = (entity: Entity, command: Command) => Promise<void>;

const MUTATION_KEY = ['smartHome', 'command'];
const PENDING_FILTER = { mutationKey: MUTATION_KEY, status: 'pending' } as const;

function getPendingCommand({ state }: Mutation): PendingCommand {
  return state.variables as PendingCommand;
}

/** `pendingCommands` covers all screens. A command leaves it when it ends, which rolls back a failed one. */
export function useCommands(): { pendingCommands: readonly PendingCommand[]; sendCommand: SendCommand } {
  const ports = usePorts();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useToast();

  const pendingCommands = useMutationState({ filters: PENDING_FILTER, select: getPendingCommand });

  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn({ entity, command, controller }: PendingCommand) {
      // Timers pause in the background, so the read-back would resume hours later and judge an unrelated state.
      const unsubscribe = ports.lifecycle.onChange((presence) => {
        if (presence === 'background') controller.abort();
      });
      return runCommand(ports, entity, command, {
        signal: controller.signal,
        onRead: (entities) => setCachedEntities(queryClient, entities),
      }).finally(unsubscribe);
    },
    onSuccess(_result, { entity, controller }) {
      if (controller.signal.aborted) return;
      // These have no state that would show the result.
      if (entity.domain === 'scene') showToast(`${entity.name} activated`);
      else if (entity.domain === 'cover' && entity.state === 'unknown') showToast(`Sent to ${entity.name}`);
    },
    onError(error, { entity }) {
      showToast(formatCommandError(entity, getErrorCode(error)));
      void queryClient.invalidateQueries({ queryKey: ENTITIES_QUERY_KEY });
    },
  });

  const sendCommand = useCallback<SendCommand>(
    async (entity, command) => {
      if (isConfirmationRequired(entity, command) && !(await confirm(createConfirmation(entity, command)))) return;
      for (const pending of queryClient.getMutationCache().findAll(PENDING_FILTER).map(getPendingCommand)) {
        if (pending.entity.id === entity.id) pending.controller.abort();
      }
      const reported = getCachedEntities(queryClient).find(({ id }) => id === entity.id) ?? entity;
      ports.haptics.tick();
      mutate({ entity: reported, command, controller: new AbortController() });
    },
    [confirm, mutate, ports, queryClient],
  );

  return { pendingCommands, sendCommand };
}
