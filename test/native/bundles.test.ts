import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { inScratchFolder, run } from './expo';

/** Every file that went into a platform's bundle, by its path from the repository's root. */
async function sourcesIn(exported, platform) {
  const folder = join(exported, '_expo/static/js', platform);
  const maps = (await readdir(folder)).filter((name) => name.endsWith('.map'));
  const texts = await Promise.all(maps.map((name) => readFile(join(folder, name), 'utf8')));
  return texts.flatMap((text) => JSON.parse(text).sources);
}

const sources = await inScratchFolder(async (folder) => {
  // Hermes's compiler is not shipped for every processor, and neither it nor minifying changes what goes in.
  await run('expo', ['export', '--source-maps', '--no-bytecode', '--no-minify', '--output-dir', folder]);
  return { ios: await sourcesIn(folder, 'ios'), android: await sourcesIn(folder, 'android') };
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const matching = (pattern) => sources[platform].filter((path) => pattern.test(path));

  test('holds the real entry, its adapters and the app', () => {
    expect(matching(/^\/mobile\//)).toEqual(
      expect.arrayContaining(['/mobile/index.ts', '/mobile/adapters/keychain.ts', '/mobile/src/App.tsx']),
    );
  });

  test('holds no file of dev/, of the tests or of the server', () => {
    expect(matching(/^\/(node_modules\/@twofold\/)?(dev|test|backend)\//)).toEqual([]);
    expect(matching(/^\/(mobile|protocol)\/(test\/|.*\.test\.)/)).toEqual([]);
  });

  test("holds none of the preview's libraries", () => {
    expect(matching(/\/node_modules\/(react-native-web|react-dom|idb-keyval|tesseract\.js|zxing-wasm)\//)).toEqual([]);
  });
});
