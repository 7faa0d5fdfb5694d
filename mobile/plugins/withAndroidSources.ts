import { AndroidConfig, withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** The Kotlin package of `targets/android`. It does not change with the application id. */
export const KOTLIN_PACKAGE = 'app.twofold.system';

const SOURCE_DIRECTORY = 'targets/android';

/** Copies the Kotlin and XML files of `targets/android` into the app module. */
export const withAndroidSources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (project) => {
      const applicationId = AndroidConfig.Package.getPackage(project);
      if (!applicationId) throw new Error('android.package must be set in app.json');
      const sourceDirectory = join(project.modRequest.projectRoot, SOURCE_DIRECTORY);
      const paths = await readdir(sourceDirectory, { recursive: true });

      for (const path of paths.filter((name) => /\.(kt|xml)$/.test(name))) {
        const source = await readFile(join(sourceDirectory, path), 'utf8');
        const outputPath = join(project.modRequest.platformProjectRoot, 'app/src/main', path);
        await mkdir(dirname(outputPath), { recursive: true });
        // Gradle substitutes this placeholder only in manifests.
        await writeFile(outputPath, source.replaceAll('${applicationId}', applicationId));
      }
      return project;
    },
  ]);
