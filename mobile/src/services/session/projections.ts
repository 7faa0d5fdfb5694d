import { ProjectionRunner, type Projection } from '../projections/projectionRunner';
import { createReminderProjection } from '../reminders/reconciler';
import { createVoiceProjections } from '../voice/projections';
import { createWidgetProjection } from '../widgets/projection';
import type { Home } from './home';
import type { Module, SessionPorts } from './state';

/** Starts one runner for each projection of an open household. Each projection needs a clean-up in `wipe.ts`. */
export function startProjections(home: Home, ports: SessionPorts, modules: readonly Module[]): ProjectionRunner[] {
  const projections: Projection[] = [
    createReminderProjection(ports, modules),
    ...createVoiceProjections(home, ports, modules),
    createWidgetProjection(ports, modules, home.syncer),
  ];
  return projections.map((projection) => new ProjectionRunner(projection, home, ports));
}
