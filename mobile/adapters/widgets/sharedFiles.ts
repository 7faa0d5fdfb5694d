import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { z } from 'zod';
import { APP_GROUP } from '../appGroup';

// SharedFiles.swift and LightTileService.kt use the same names.
type SharedFileName = 'widget-snapshot.json' | 'light-reports.json';

/** Returns null if the file is missing, truncated or in another app version's format. */
export function readSharedFile<Value>(name: SharedFileName, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(JSON.parse(new File(getDirectory(), name).textSync()));
  } catch {
    return null;
  }
}

export function writeSharedFile(name: SharedFileName, value: object): void {
  const directory = getDirectory();
  directory.create({ idempotent: true, intermediates: true });
  new File(directory, name).write(JSON.stringify(value));
}

export function deleteSharedFile(name: SharedFileName): void {
  const file = new File(getDirectory(), name);
  if (file.exists) file.delete();
}

function getDirectory(): Directory {
  if (Platform.OS === 'android') return new Directory(Paths.document, 'widgets');
  // A build signed without the app group has no container. Its widgets stay empty, but a wipe must still succeed.
  const container = Paths.appleSharedContainers[APP_GROUP] ?? Paths.cache;
  // iOS backs up the rest of an app group's container, including its UserDefaults.
  return new Directory(container, 'Library/Caches/widgets');
}
