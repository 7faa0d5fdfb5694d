import plist from '@expo/plist';
import { repositoryRoot } from '@twofold/dev/environment';
import { XML } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import { cp, readdir, readFile, symlink } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { appFolder, inScratchFolder, run } from './expo';

const NOT_COPIED = ['node_modules', 'ios', 'android', 'dist', '.expo'].map((name) => join(appFolder, name));

/** Generates the Xcode and Gradle projects from a copy of the app, and gives readers for their files. */
export function prebuild(serverUrl: string) {
  return inScratchFolder(async (folder) => {
    const copy = join(folder, 'mobile');
    await cp(appFolder, copy, { recursive: true, filter: (path) => !NOT_COPIED.includes(path) });
    for (const modules of ['node_modules', 'mobile/node_modules']) {
      await symlink(join(repositoryRoot, modules), join(folder, modules));
    }
    await run('expo', ['prebuild', '--no-install'], { cwd: copy, serverUrl });

    const filesByDirectory = await Promise.all(['ios', 'android', 'targets'].map((name) => filesUnder(copy, name)));
    const files = new Map(filesByDirectory.flat());
    const text = (path: string) => {
      if (!files.has(path)) throw new Error(`Prebuild made no ${path}.`);
      return files.get(path).toString();
    };
    return {
      paths: [...files.keys()],
      text,
      plist: (path: string) => plist.parse(text(path)),
      xml: (path: string) => XML.parseXMLAsync(text(path)),
    };
  });
}

export async function filesUnder(project: string, name: string) {
  const entries = await readdir(join(project, name), { recursive: true, withFileTypes: true });
  const paths = entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
  return Promise.all(paths.map(async (path) => [relative(project, path), await readFile(path)] as const));
}

/** The manifests that Gradle merges into the app's from npm packages. Only Gradle can fetch those of Maven packages. */
export async function libraryManifests() {
  const linked = async (command: string) =>
    JSON.parse(await run('expo-modules-autolinking', [command, '--platform', 'android', '--json']));
  const [expo, reactNative] = await Promise.all([linked('resolve'), linked('react-native-config')]);
  const paths = [
    ...expo.modules.flatMap((module) => module.projects ?? []),
    ...Object.values(reactNative.dependencies).map((dependency) => dependency.platforms.android),
  ]
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
  return Promise.all(paths.map(async (path) => (await XML.readXMLAsync({ path })).manifest));
}
