import type { Widgets } from '@twofold/mobile/src/services/ports/widgets';
import type { LightReport, WidgetSnapshot } from '@twofold/mobile/src/services/widgets/snapshot';

export class MemoryWidgets implements Widgets {
  /** What the iOS extension would have written. */
  lightReports: Record<string, LightReport> = {};
  private snapshot: WidgetSnapshot | null = null;

  readSnapshot(): WidgetSnapshot | null {
    return this.snapshot;
  }

  publishSnapshot(snapshot: WidgetSnapshot): Promise<void> {
    this.snapshot = snapshot;
    return Promise.resolve();
  }

  takeLightReports(): Record<string, LightReport> {
    const reports = this.lightReports;
    this.lightReports = {};
    return reports;
  }

  clear(): Promise<void> {
    this.snapshot = null;
    this.lightReports = {};
    return Promise.resolve();
  }
}
