import { createEntity } from '@twofold/dev/testing/smartHome';
import { describe, expect, it } from 'vitest';
import { createServiceCall, isCommandApplied, isConfirmationRequired } from './commands';

const createCover = (state, position) => createEntity('cover.a', state, { current_position: position });

describe('createServiceCall', () => {
  it.each([
    [{ action: 'turnOff' }, 'light/turn_off', {}],
    [{ action: 'setBrightness', percent: 100 }, 'light/turn_on', { brightness: 255 }],
    [{ action: 'setBrightness', percent: 0 }, 'light/turn_on', { brightness: 1 }],
    [{ action: 'setPosition', percent: 30 }, 'cover/set_cover_position', { position: 30 }],
    [{ action: 'setTilt', percent: 70 }, 'cover/set_cover_tilt_position', { tilt_position: 70 }],
  ])('maps %j to %s', (command, service, fields) => {
    expect(createServiceCall('a.b', command)).toEqual({ service, body: { entity_id: 'a.b', ...fields } });
  });
});

describe('isConfirmationRequired', () => {
  it.each([
    ['garage', 'open', true],
    ['gate', 'close', true],
    ['door', 'setPosition', true],
    ['garage', 'stop', false],
    ['blind', 'open', false],
  ])('device class %s, action %s: %s', (deviceClass, action, expected) => {
    const cover = createEntity('cover.a', 'open', { device_class: deviceClass });
    expect(isConfirmationRequired(cover, { action })).toBe(expected);
  });
});

describe('isCommandApplied', () => {
  it.each([
    [{ action: 'open' }, ['closed', 0], ['opening', 0], true],
    [{ action: 'open' }, ['closed', 0], ['closed', 0], false],
    [{ action: 'open' }, ['open', 40], ['open', 40], false],
    [{ action: 'open' }, ['open', 40], ['open', 45], true],
    [{ action: 'open' }, ['open', 100], ['open', 100], true],
    [{ action: 'open' }, ['unknown'], ['unknown'], true],
    [{ action: 'close' }, ['open'], ['open'], false],
    [{ action: 'close' }, ['open', 40], ['open', 30], true],
    [{ action: 'close' }, ['open'], ['unavailable'], false],
    [{ action: 'stop' }, ['closing'], ['closing'], false],
    [{ action: 'setPosition', percent: 20 }, ['open', 60], ['open', 60], false],
    [{ action: 'setPosition', percent: 20 }, ['open', 60], ['closing', 60], true],
  ])('%j from %j to %j: %s', (command, before, after, expected) => {
    expect(isCommandApplied(command, createCover(...before), createCover(...after))).toBe(expected);
  });

  it.each([
    ['unknown', '2027-03-10T09:00:00+00:00', true],
    ['unknown', 'unknown', false],
    ['scening', 'scening', true],
  ])('activating a scene from %s to %s: %s', (before, after, expected) => {
    const scenes = [createEntity('scene.a', before), createEntity('scene.a', after)];
    expect(isCommandApplied({ action: 'activate' }, ...scenes)).toBe(expected);
  });
});
