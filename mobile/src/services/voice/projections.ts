import type { Projection } from '../projections/projectionRunner';
import type { Home } from '../session/home';
import type { Module, SessionPorts } from '../session/state';
import { createCatalogueProjection } from './catalogue';
import { createInboxImporter } from './inbox';

/** Two projections, so that a failure of one does not block the other. */
export function createVoiceProjections(home: Home, ports: SessionPorts, modules: readonly Module[]): Projection[] {
  const target = modules.find(({ voiceTarget }) => voiceTarget)?.voiceTarget;
  return target ? [createInboxImporter(home, ports, target), createCatalogueProjection(ports, target)] : [];
}
