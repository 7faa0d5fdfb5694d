import { withDangerousMod, withFinalizedMod, withPlugins, type ConfigPlugin } from 'expo/config-plugins';
import { cp, mkdir, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { palettes } from '../src/theme/colors';
import { TEXT_FONT_PATHS } from './widgetFonts';

const TARGET_DIRECTORIES = ['targets/widgets', 'targets/budget-widget'];
const COMMON_DIRECTORY = 'targets/widget-common';
const EXTENSION_POINT = 'com.apple.widgetkit-extension';
const COLOR_NAMES = ['accent', 'card', 'danger', 'done', 'muted', 'onAccent', 'outline', 'text', 'tint'] as const;

/** Fills each target's `Generated` directory with the common Swift files, the fonts and the theme's colours. */
const withGeneratedFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    async (project) => {
      const { projectRoot } = project.modRequest;
      const swiftPaths = (await readdir(join(projectRoot, COMMON_DIRECTORY)))
        .filter((name) => name.endsWith('.swift'))
        .map((name) => join(projectRoot, COMMON_DIRECTORY, name));

      for (const targetDirectory of TARGET_DIRECTORIES) {
        const outputDirectory = join(projectRoot, targetDirectory, 'Generated');
        await rm(outputDirectory, { recursive: true, force: true });
        await mkdir(outputDirectory);
        await writeFile(join(outputDirectory, 'Palette.swift'), createPaletteSource());
        for (const path of [...swiftPaths, ...TEXT_FONT_PATHS]) await cp(path, join(outputDirectory, basename(path)));
      }
      return project;
    },
  ]);

/**
 * apple-targets 5 overwrites an existing target whose Info.plist names the same extension point, which would merge the
 * two widget targets. So the real extension point is written only after the Xcode project has been generated.
 */
const withInfoPlists: ConfigPlugin = (config) => {
  const configWithPlaceholders = withDangerousMod(config, [
    'ios',
    async (project) => {
      await writeInfoPlists(project.modRequest.projectRoot, 'placeholder');
      return project;
    },
  ]);
  return withFinalizedMod(configWithPlaceholders, [
    'ios',
    async (project) => {
      await writeInfoPlists(project.modRequest.projectRoot, EXTENSION_POINT);
      return project;
    },
  ]);
};

async function writeInfoPlists(projectRoot: string, extensionPoint: string): Promise<void> {
  const template = await readFile(join(projectRoot, COMMON_DIRECTORY, 'Info.plist'), 'utf8');
  for (const directory of TARGET_DIRECTORIES) {
    await writeFile(join(projectRoot, directory, 'Info.plist'), template.replace(EXTENSION_POINT, extensionPoint));
  }
}

function createPaletteSource(): string {
  const { light, dark } = palettes;
  const declarations = COLOR_NAMES.map(
    (name) => `  static let ${name} = Color(light: 0x${light[name].slice(1)}, dark: 0x${dark[name].slice(1)})`,
  );
  return ['import SwiftUI', '', 'enum Palette {', ...declarations, '}', ''].join('\n');
}

/** Prepares the targets for `@bacons/apple-targets`, which is last in app.json because it reorders the Xcode project. */
export const withIosWidgets: ConfigPlugin = (config) => withPlugins(config, [withGeneratedFiles, withInfoPlists]);
