import { test as base, type BrowserContext, type BrowserContextOptions, expect, type Page } from '@playwright/test';
import { type PreviewAddress, writeAddress } from '@twofold/dev/device/address';
import { BLANK_DISK, type DiskImage } from '@twofold/dev/device/disk';
import { pairPhones } from '@twofold/dev/sample/pairPhones';
import type { Sample } from '@twofold/dev/sample/sample';
import { type Stack, withStack } from '@twofold/dev/server/stack';
import { axiosFileMover } from '@twofold/dev/stand-ins/axiosFileMover';
import { ManualClock } from '@twofold/dev/stand-ins/manualClock';
import { httpBackend } from '@twofold/mobile/adapters/httpBackend';
import { WebSocket } from 'ws';
import { collectErrors } from './consoleErrors';
import { Phone } from './phone';

/** Playwright's own options, such as `locale`, `timezoneId`, `colorScheme` and `viewport`, work too. */
interface PhoneOptions extends BrowserContextOptions {
  /** The instant that the phone's clock starts from. */
  now?: string;
  /** In place of the worker's server. */
  serverUrl?: string;
}

/** Ada, who made "Rose Cottage", and Ben, who joined it. Both are on Today. */
export interface Couple {
  owner: Phone;
  partner: Phone;
}

interface Fixtures {
  /** What the pages have logged or thrown. The test fails unless it ends empty. */
  consoleErrors: string[];
  /** The URL of every HTTP request and WebSocket that the pages have opened. */
  requestedUrls: string[];
  openPreview: (address: PreviewAddress, options?: BrowserContextOptions) => Promise<Page>;
  /** A fresh install, unless it is given a disk. */
  newPhone: (options?: PhoneOptions & { disk?: DiskImage }) => Promise<Phone>;
  newCouple: (options?: PhoneOptions & { samples?: readonly Sample[] }) => Promise<Couple>;
  phone: Phone;
  couple: Couple;
}

const connectBackend = httpBackend({ WebSocket, fileMover: axiosFileMover });

export const test = base.extend<Fixtures, { stack: Stack }>({
  stack: [({}, use) => withStack(use), { scope: 'worker', timeout: 120_000 }],

  async consoleErrors({}, use) {
    const errors: string[] = [];
    await use(errors);
    expect(errors, 'errors in the browser console').toEqual([]);
  },

  requestedUrls: ({}, use) => use([]),

  async openPreview({ browser, stack, consoleErrors, requestedUrls }, use) {
    const contexts: BrowserContext[] = [];
    await use(async ({ server = stack.serverUrl, ...address }, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      collectErrors(context, stack.previewUrl, consoleErrors);
      context.on('request', (request) => requestedUrls.push(request.url()));
      const page = await context.newPage();
      page.on('websocket', (socket) => requestedUrls.push(socket.url()));
      await page.goto(stack.previewUrl + writeAddress({ ...address, server }));
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  newPhone: ({ openPreview }, use) =>
    use(async ({ now, serverUrl, disk = BLANK_DISK, ...options } = {}) => {
      const phone = new Phone(await openPreview({ phone: 'test', server: serverUrl, isOff: true }, options));
      if (now) await phone.setClock(now);
      await phone.switchOn(disk);
      return phone;
    }),

  newCouple: ({ newPhone, stack, timezoneId }, use) =>
    use(async ({ samples = [], ...options } = {}) => {
      const { now = new Date().toISOString(), serverUrl = stack.serverUrl } = options;
      const clock = new ManualClock(now, options.timezoneId ?? timezoneId);
      const disks = await pairPhones({ clock, connectBackend, serverUrl }, samples);
      const [owner, partner] = await Promise.all(
        [disks.owner, disks.partner].map((disk) => newPhone({ ...options, disk })),
      );
      return { owner, partner };
    }),

  phone: async ({ newPhone }, use) => use(await newPhone()),

  couple: async ({ newCouple }, use) => use(await newCouple()),
});
