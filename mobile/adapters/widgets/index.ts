import { ExtensionStorage } from '@bacons/apple-targets';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { Clock } from '../../src/services/ports/clock';
import type { Widgets } from '../../src/services/ports/widgets';
import { lightReportSchema, widgetSnapshotSchema, type WidgetSnapshot } from '../../src/services/widgets/snapshot';
import { redrawAndroidWidgets } from './androidDrawing';
import { deleteSharedFile, readSharedFile, writeSharedFile } from './sharedFiles';

const lightReportsSchema = z.record(z.string(), lightReportSchema);

export function createWidgets(clock: Clock): Widgets {
  async function redrawWidgets(snapshot: WidgetSnapshot | null): Promise<void> {
    if (Platform.OS === 'android') return redrawAndroidWidgets(snapshot, clock.now());
    ExtensionStorage.reloadWidget();
    ExtensionStorage.reloadControls();
  }

  return {
    readSnapshot: () => readSharedFile('widget-snapshot.json', widgetSnapshotSchema),
    async publishSnapshot(snapshot) {
      writeSharedFile('widget-snapshot.json', snapshot);
      await redrawWidgets(snapshot);
    },
    takeLightReports() {
      const reports = readSharedFile('light-reports.json', lightReportsSchema);
      deleteSharedFile('light-reports.json');
      return reports ?? {};
    },
    async clear() {
      deleteSharedFile('widget-snapshot.json');
      deleteSharedFile('light-reports.json');
      await redrawWidgets(null);
    },
  };
}
