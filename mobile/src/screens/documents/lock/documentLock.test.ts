import { ManualClock } from '@twofold/dev/stand-ins/manualClock';
import { ManualLifecycle } from '@twofold/dev/stand-ins/manualLifecycle';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { DocumentLock, SYSTEM_UI_TIMEOUT_MS } from './documentLock';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createDevice(platform) {
  const promptResolvers = [];
  const ports = {
    clock: new ManualClock(),
    lifecycle: new ManualLifecycle(),
    deviceAuthentication: { authenticate: () => new Promise((resolve) => promptResolvers.push(resolve)) },
    screenProtection: { setEnabled: vi.fn() },
  };
  const lock = new DocumentLock(ports, platform === 'android');
  return {
    ...ports,
    lock,
    getStatus: () => lock.state.getState().status,
    getPromptCount: () => promptResolvers.length,
    setPresence: (...sequence) => sequence.forEach((presence) => ports.lifecycle.set(presence)),
    async resolvePrompt(result) {
      promptResolvers.at(-1)(result);
      await vi.runAllTimersAsync();
    },
  };
}

function createPromptingDevice(platform) {
  const device = createDevice(platform);
  return { ...device, detachScreen: device.lock.attachScreen() };
}

async function createUnlockedDevice(platform) {
  const device = createPromptingDevice(platform);
  await device.resolvePrompt('authenticated');
  return device;
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  it('active, inactive, active gives one prompt', async () => {
    const device = createPromptingDevice(platform);
    device.setPresence('inactive');
    await device.resolvePrompt('authenticated');
    device.setPresence('active');
    expect([device.getStatus(), device.getPromptCount()]).toEqual(['authenticated', 1]);
  });

  it.each(['cancelled', 'failed', 'noPasscode'])('the result %j does not prompt again', async (result) => {
    const device = createPromptingDevice(platform);
    device.setPresence('inactive');
    await device.resolvePrompt(result);
    device.setPresence('active');
    expect([device.getStatus(), device.getPromptCount()]).toEqual([result, 1]);
  });

  it('the first prompt waits until the app is active', () => {
    const device = createDevice(platform);
    device.setPresence('inactive');
    device.lock.attachScreen();
    expect(device.getPromptCount()).toBe(0);
    device.setPresence('active');
    expect(device.getPromptCount()).toBe(1);
  });

  it('the background locks at once, and returning prompts', async () => {
    const device = await createUnlockedDevice(platform);
    device.setPresence('background');
    expect(device.getStatus()).toBe('locked');
    device.setPresence('active');
    expect(device.getPromptCount()).toBe(2);
  });

  it('navigating within the module does not lock', async () => {
    const device = await createUnlockedDevice(platform);
    device.detachScreen();
    device.lock.attachScreen();
    vi.runAllTimers();
    expect(device.getStatus()).toBe('authenticated');
  });

  it('reopening the module prompts again', async () => {
    const device = await createUnlockedDevice(platform);
    device.detachScreen();
    vi.runAllTimers();
    device.lock.attachScreen();
    expect(device.getStatus()).toBe('prompting');
  });

  it('a closed module does not prompt on returning from the background', async () => {
    const device = await createUnlockedDevice(platform);
    device.detachScreen();
    vi.runAllTimers();
    device.setPresence('background', 'active');
    expect(device.getPromptCount()).toBe(1);
  });

  it('a success that arrives after the module closed is discarded', async () => {
    const device = createPromptingDevice(platform);
    device.detachScreen();
    vi.runAllTimers();
    await device.resolvePrompt('authenticated');
    expect(device.getStatus()).toBe('locked');
  });

  it('screen protection lasts from opening to closing, through the background', async () => {
    const device = await createUnlockedDevice(platform);
    device.setPresence('background');
    expect(device.screenProtection.setEnabled.mock.calls).toEqual([[true]]);
    device.detachScreen();
    vi.runAllTimers();
    expect(device.screenProtection.setEnabled).toHaveBeenLastCalledWith(false);
  });
});

describe('on android, where system UI is a separate activity', () => {
  it('the passcode prompt does not lock', async () => {
    const device = createPromptingDevice('android');
    device.setPresence('background');
    await device.resolvePrompt('authenticated');
    device.setPresence('active');
    expect([device.getStatus(), device.getPromptCount()]).toEqual(['authenticated', 1]);
  });

  it.each([
    [SYSTEM_UI_TIMEOUT_MS, 'authenticated'],
    [SYSTEM_UI_TIMEOUT_MS + 1, 'prompting'],
  ])('after %i ms in a picker the status is %j', async (elapsedMs, expected) => {
    const device = await createUnlockedDevice('android');
    await device.lock.runSystemUi(async () => device.setPresence('background'));
    device.clock.advance(elapsedMs);
    device.setPresence('active');
    expect(device.getStatus()).toBe(expected);
  });

  it('a picker that failed leaves no exemption', async () => {
    const device = await createUnlockedDevice('android');
    await expect(device.lock.runSystemUi(() => Promise.reject(new Error('No activity')))).rejects.toThrow();
    device.setPresence('background');
    expect(device.getStatus()).toBe('locked');
  });
});

describe('on ios, where system UI stays inside the app', () => {
  it('the background locks even while a picker is open', async () => {
    const device = await createUnlockedDevice('ios');
    await device.lock.runSystemUi(async () => device.setPresence('background'));
    expect(device.getStatus()).toBe('locked');
  });

  it('a success that arrives in the background is discarded', async () => {
    const device = createPromptingDevice('ios');
    device.setPresence('inactive', 'background');
    await device.resolvePrompt('authenticated');
    expect(device.getStatus()).toBe('locked');
  });
});

describe('a share sheet that outlives the module', () => {
  async function createSharingDevice() {
    const device = await createUnlockedDevice('ios');
    let resolveShareSheet;
    const sharing = device.lock.runShareSheet(() => new Promise((resolve) => (resolveShareSheet = resolve)));
    device.detachScreen();
    await vi.runAllTimersAsync();
    void device.lock.unlock();
    await device.resolvePrompt('authenticated');
    function closeShareSheet() {
      resolveShareSheet();
      return sharing;
    }
    return { ...device, closeShareSheet };
  }

  it('is locked again by the background', async () => {
    const device = await createSharingDevice();
    device.setPresence('background');
    expect(device.getStatus()).toBe('locked');
  });

  it('does not let the module reopen without a prompt', async () => {
    const device = await createSharingDevice();
    device.lock.attachScreen();
    expect(device.getStatus()).toBe('prompting');
  });

  it('keeps the screen protection until it closes', async () => {
    const device = await createSharingDevice();
    expect(device.screenProtection.setEnabled).toHaveBeenLastCalledWith(true);
    await device.closeShareSheet();
    expect(device.screenProtection.setEnabled).toHaveBeenLastCalledWith(false);
  });
});

describe('isSystemViewerOpen', () => {
  it('is cleared by a touch after the viewer has opened', async () => {
    const { lock } = await createUnlockedDevice('ios');
    await lock.runSystemViewer(async () => undefined);
    lock.handleScreenTouch();
    expect(lock.state.getState().isSystemViewerOpen).toBe(false);
  });

  it('is not cleared by a touch while the viewer is opening', async () => {
    const { lock } = await createUnlockedDevice('ios');
    await lock.runSystemViewer(async () => lock.handleScreenTouch());
    expect(lock.state.getState().isSystemViewerOpen).toBe(true);
  });
});
