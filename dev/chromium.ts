import type { LaunchOptions } from '@playwright/test';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { readEnvironment } from './environment';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = readEnvironment();
  const onPath = NAMES.flatMap((name) => PATH.split(delimiter).map((directory) => join(directory, name)));
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : onPath).find((path) => existsSync(path));
  if (!found) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program file.');
  return found;
}

export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    // Neither Chromium's own services nor a page can reach anything but this machine.
    args: [
      '--disable-background-networking',
      '--no-proxy-server',
      '--disable-gpu',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
