import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { inScratchFolder, run } from './expo';

/** The source files in the bundle of `platform`, as paths from the repository's root. */
async function listBundleSources(outputDirectory, platform) {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  const sourceMapNames = (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'));
  const texts = await Promise.all(sourceMapNames.map((name) => readFile(join(bundleDirectory, name), 'utf8')));
  return texts.flatMap((text) => JSON.parse(text).sources);
}

const sources = await inScratchFolder(async (outputDirectory) => {
  // Hermes's compiler is not available for every CPU architecture. Neither it nor minification affects the sources.
  await run('expo', ['export', '--source-maps', '--no-bytecode', '--no-minify', '--output-dir', outputDirectory]);
  return {
    ios: await listBundleSources(outputDirectory, 'ios'),
    android: await listBundleSources(outputDirectory, 'android'),
  };
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const filterSources = (pattern) => sources[platform].filter((path) => pattern.test(path));

  test('holds the real entry, its adapters and the app', () => {
    expect(filterSources(/^\/mobile\//)).toEqual(
      expect.arrayContaining(['/mobile/index.ts', '/mobile/adapters/keychain.ts', '/mobile/src/App.tsx']),
    );
  });

  test('holds no file of dev/, of the tests or of the server', () => {
    expect(filterSources(/^\/(node_modules\/@twofold\/)?(dev|test|backend)\//)).toEqual([]);
    expect(filterSources(/^\/(mobile|protocol)\/(test\/|.*\.test\.)/)).toEqual([]);
  });

  test("holds none of the preview's libraries", () => {
    expect(filterSources(/\/node_modules\/(react-native-web|react-dom|idb-keyval|tesseract\.js|zxing-wasm)\//)).toEqual(
      [],
    );
  });
});
