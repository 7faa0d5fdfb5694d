import { memoizeAreaSource } from '../projections/memoizeAreaSource';
import type { Projection } from '../projections/projectionRunner';
import type { Module, SessionPorts } from '../session/state';
import { getSmartHomeStore } from '../smartHome/exports';
import type { Syncer } from '../sync/syncer';
import { createWidgetSnapshot } from './createSnapshot';
import { importLightReports } from './lights';

/** Keeps the published widget snapshot equal to the result of `createWidgetSnapshot`. */
export function createWidgetProjection(ports: SessionPorts, modules: readonly Module[], syncer: Syncer): Projection {
  const { lifecycle, region, widgets } = ports;
  const smartHomeStore = getSmartHomeStore(ports);
  const memoizedModules = modules.map(({ id, kinds, getWidgetBody }) => ({
    id,
    kinds,
    getWidgetBody: getWidgetBody && memoizeAreaSource(kinds, getWidgetBody),
  }));

  /** A background run whose sync failed has no newer data, so it must not postpone the stale message. */
  function getUpdatedAt(now: number): number {
    if (lifecycle.presence() !== 'background') return now;
    const previousUpdatedAt = widgets.readSnapshot()?.updatedAt ?? now;
    return Math.min(now, Math.max(previousUpdatedAt, syncer.status.getState().syncedAt ?? 0));
  }

  return {
    kinds: modules.flatMap(({ kinds, getWidgetBody }) => (getWidgetBody ? kinds : [])),
    subscribe: smartHomeStore.subscribe,
    async update(context) {
      // A keychain or storage error must not block the other four widgets.
      await importLightReports(ports).catch((error: unknown) => console.warn('Failed to import light reports.', error));
      await widgets.publishSnapshot(
        createWidgetSnapshot({
          context,
          locale: region.locale,
          modules: memoizedModules,
          smartHomeConfig: smartHomeStore.getConfig() ?? null,
          updatedAt: getUpdatedAt(context.now),
        }),
      );
    },
  };
}
