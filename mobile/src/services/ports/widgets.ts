import type { LightReport, WidgetSnapshot } from '../widgets/snapshot';

/** The data that widgets, controls and the quick-settings tile read while the app is closed. */
export interface Widgets {
  /** Null if no valid snapshot is stored. Synchronous, so that no other write can separate a read from its update. */
  readSnapshot(): WidgetSnapshot | null;
  /** Stores `snapshot` synchronously, then requests a redraw. */
  publishSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  /** Returns and deletes the reports of the iOS extension, keyed by entity id. */
  takeLightReports(): Partial<Record<string, LightReport>>;
  /** Deletes the snapshot and the reports, then requests a redraw. Idempotent. */
  clear(): Promise<void>;
}
