import { createEntity } from '@twofold/dev/testing/smartHome';
import { describe, expect, it } from 'vitest';
import { parseEntities } from './entities';
import { formatEntityState } from './labels';

describe('parseEntities', () => {
  it.each([
    [{ supported_color_modes: ['onoff'] }, false],
    [{ supported_color_modes: ['onoff'], supported_features: 1 }, false],
    [{ supported_color_modes: ['brightness'] }, true],
    [{ supported_color_modes: ['hs', 'white'] }, true],
    [{ supported_features: 17 }, true],
    [{ supported_features: 8 }, false],
    [{}, false],
  ])('a light with %j supports brightness: %s', (attributes, expected) => {
    expect(createEntity('light.a', 'on', attributes).actions.includes('setBrightness')).toBe(expected);
  });

  it.each([
    [0, []],
    [1, ['open']],
    [2, ['close']],
    [4, ['setPosition']],
    [11, ['open', 'stop', 'close']],
    [16, ['openTilt']],
    [32, ['closeTilt']],
    [64, ['stopTilt']],
    [128, ['setTilt']],
  ])('a cover with feature bits %i supports %j', (features, expected) => {
    expect(createEntity('cover.a', 'open', { supported_features: features }).actions).toEqual(expected);
  });

  it.each([
    [1, 1],
    [128, 50],
    [900, 100],
    [null, null],
    ['bright', null],
  ])('converts brightness %j to %j percent', (brightness, expected) => {
    expect(createEntity('light.a', 'on', { brightness }).brightness).toBe(expected);
  });

  it.each([{}, { friendly_name: ' ' }, { friendly_name: null }])(
    'derives the name from the id for %j',
    (attributes) => {
      expect(createEntity('light.back_door', 'on', attributes).name).toBe('back door');
    },
  );

  it('skips other domains and malformed items', () => {
    const items = [null, 7, { entity_id: 'light.a' }, { entity_id: 'lightning.a', state: 'on', attributes: {} }];
    expect(parseEntities(items)).toEqual([]);
  });
});

describe('formatEntityState', () => {
  it.each([
    ['light.a', 'unavailable', {}, 'Unavailable'],
    ['light.a', 'unknown', {}, 'State unknown'],
    ['light.a', 'on', { supported_color_modes: ['xy'], brightness: 51 }, 'On · 20%'],
    ['cover.a', 'open', { current_position: 35 }, 'Open · 35%'],
    ['cover.a', 'closing', {}, 'Closing…'],
    ['scene.a', 'unknown', {}, 'Scene'],
  ])('formats %s in state %s with %j as "%s"', (id, state, attributes, expected) => {
    expect(formatEntityState(createEntity(id, state, attributes))).toBe(expected);
  });
});
