import { beforeEach, describe, expect, it } from 'vitest';
import { openCouple } from '../../../../dev/testing/couple';
import { createEntity } from '../../../../dev/testing/smartHome';
import { householdOf } from '../household/household';
import { householdKind } from '../household/kinds';
import { WIDGET_CATALOG } from './catalog';
import { selectContent } from './content';
import { createWidgetSnapshot } from './createSnapshot';
import { WIDGET_KINDS, widgetSnapshotSchema } from './snapshot';

const STALE = 'Open the app to update';
const light = createEntity('light.hall', 'on', { friendly_name: 'Hall' });
const garage = createEntity('cover.garage', 'closed', { device_class: 'garage' });
const connectedConfig = { baseUrl: 'http://home.example', rejection: null, favourites: [garage, light] };

/** Each source shows the date that it was called with. */
const modules = ['lists', 'tasks', 'specialDays', 'budget'].map((id) => ({
  id,
  kinds: [],
  getWidgetBody: ({ today }) => ({
    figure: { value: today, unit: null, label: id, caption: null, progress: null, isWarning: false },
  }),
}));

let couple;

beforeEach(async () => {
  couple = await openCouple([]);
});

function createSnapshot(overrides = {}) {
  const context = couple.getAreaContext(couple.owner);
  const defaults = { context, locale: 'en-GB', modules, smartHomeConfig: connectedConfig, updatedAt: context.now };
  return createWidgetSnapshot({ ...defaults, ...overrides });
}

const getContentAt = (kind, instant, overrides) => selectContent(createSnapshot(overrides), kind, Date.parse(instant));

function hideModule(moduleId) {
  couple.owner.update(householdKind, householdOf(couple.owner).id, { hiddenModules: [moduleId] });
}

it('survives a JSON round trip through its schema', () => {
  const snapshot = createSnapshot();

  expect(widgetSnapshotSchema.parse(JSON.parse(JSON.stringify(snapshot)))).toEqual(snapshot);
});

describe('dates', () => {
  it.each([
    ['Europe/Berlin', '2027-03-10T09:00Z', '2027-03-10T23:00Z', '2027-03-10', '2027-03-11'],
    ['Europe/Berlin', '2027-03-10T23:00Z', '2027-03-11T23:00Z', '2027-03-11', '2027-03-12'],
    ['Europe/Berlin', '2027-03-27T09:00Z', '2027-03-28T22:00Z', '2027-03-28', '2027-03-29'],
    ['Pacific/Auckland', '2027-03-10T09:00Z', '2027-03-10T11:00Z', '2027-03-10', '2027-03-11'],
    ['America/Santiago', '2027-09-04T15:00Z', '2027-09-05T04:00Z', '2027-09-04', '2027-09-05'],
  ])('in %s, a snapshot of %s changes date at %s', (zone, now, midnight, dateBefore, dateAfter) => {
    couple.clock.zone = zone;
    couple.clock.set(now);
    const getDateAt = (time) => selectContent(createSnapshot(), 'countdown', time).figure.value;

    expect([Date.parse(midnight) - 1, Date.parse(midnight)].map(getDateAt)).toEqual([dateBefore, dateAfter]);
  });

  it('shows the first entry after the clock is set back', () => {
    expect(getContentAt('tasks', '2027-03-01T00:00Z').figure.value).toBe('2027-03-10');
  });

  it('omits entries whose content does not change', () => {
    expect(createSnapshot().timelines.smartHome).toHaveLength(2);
  });
});

describe('staleness', () => {
  it.each(WIDGET_KINDS)('%s is fresh until 24 hours have passed', (kind) => {
    expect(JSON.stringify(getContentAt(kind, '2027-03-11T08:59:59.999Z'))).not.toContain(STALE);
  });

  it.each(['shopping', 'tasks', 'budget', 'smartHome'])('%s shows only the message after 24 hours', (kind) => {
    expect(getContentAt(kind, '2027-03-11T09:00Z')).toMatchObject({ message: STALE, figure: null, devices: [] });
  });

  it('a stale countdown keeps counting, with the message as its caption', () => {
    expect(getContentAt('countdown', '2027-03-23T22:59Z').figure).toMatchObject({
      value: '2027-03-23',
      caption: STALE,
    });
  });

  it('the countdown shows no number after its last date', () => {
    expect(getContentAt('countdown', '2027-03-23T23:00Z')).toMatchObject({ message: STALE, figure: null });
  });

  it('is stale at once if updatedAt is over 24 hours old', () => {
    const updatedAt = Date.parse('2027-03-08T09:00Z');

    expect(getContentAt('shopping', '2027-03-10T09:00Z', { updatedAt }).message).toBe(STALE);
  });

  it('shows the message if there is no snapshot', () => {
    expect(selectContent(null, 'budget', 0).message).toBe(STALE);
  });
});

describe('hidden modules', () => {
  it.each(WIDGET_KINDS)('the timeline of %s holds no data', (kind) => {
    hideModule(WIDGET_CATALOG[kind].moduleId);

    expect(createSnapshot().timelines[kind]).toMatchObject([
      { content: { message: 'Hidden in Twofold’s settings', action: null, figure: null, devices: [] } },
    ]);
  });

  it('hiding Smart home removes the favourite light', () => {
    hideModule('smartHome');

    expect(createSnapshot().favouriteLight).toBeNull();
  });
});

describe('smart home', () => {
  it('only lights are switchable', () => {
    expect(createSnapshot().timelines.smartHome[0].content.devices).toMatchObject([
      { entityId: 'cover.garage', statusLabel: 'Closed', isSwitchable: false },
      { entityId: 'light.hall', statusLabel: 'On', isSwitchable: true },
    ]);
  });

  it('the favourite light is the first light among the favourites', () => {
    expect(createSnapshot().favouriteLight).toMatchObject({ name: 'Hall', isOn: true });
  });

  it('a rejection disables the favourite light', () => {
    const { favouriteLight } = createSnapshot({ smartHomeConfig: { ...connectedConfig, rejection: 'tokenRejected' } });

    expect(favouriteLight).toMatchObject({ statusLabel: 'Token rejected', isSwitchable: false });
  });

  it.each([
    ['Connect Home Assistant in the app', null],
    ['Star a light to switch it from here', { ...connectedConfig, favourites: [] }],
    ['Token rejected. Open the app to fix it', { ...connectedConfig, rejection: 'tokenRejected' }],
  ])('shows "%s"', (expected, smartHomeConfig) => {
    expect(createSnapshot({ smartHomeConfig }).timelines.smartHome[0].content.message).toBe(expected);
  });
});
