import { DAY_MS, listDates, type PlainDate } from '../../utils/dates';
import { instantOf, wallClockAt } from '../../utils/zones';
import type { AreaContext } from '../household/areaContext';
import { householdOf } from '../household/household';
import type { Module } from '../session/state';
import type { SmartHomeConfig } from '../smartHome/exports';
import { WIDGET_CATALOG } from './catalog';
import { createContent, STALE_MESSAGE, type WidgetBody } from './content';
import { getFavouriteLightDevice, getSmartHomeBody, LIGHT_STATUS_LABELS } from './devices';
import type { WidgetEntry, WidgetKind, WidgetSnapshot } from './snapshot';

const STALE_AFTER_MS = DAY_MS;

/** The number of dates, from today, that the countdown has entries for. */
const COUNTDOWN_DAY_COUNT = 14;

interface SnapshotInput {
  context: AreaContext;
  locale: string;
  modules: readonly Module[];
  smartHomeConfig: SmartHomeConfig | null;
  updatedAt: number;
}

/** An instant at which content can change: now, a midnight, or the moment the snapshot becomes stale. */
interface Transition {
  startsAt: number;
  date: PlainDate;
  freshness: 'fresh' | 'stale' | 'expired';
}

/** Computes all that widgets and controls show, including every change that happens while the app is closed. */
export function createWidgetSnapshot(input: SnapshotInput): WidgetSnapshot {
  const transitions = listTransitions(input);
  return {
    updatedAt: input.updatedAt,
    timelines: {
      shopping: createTimeline('shopping', transitions, input),
      tasks: createTimeline('tasks', transitions, input),
      countdown: createTimeline('countdown', transitions, input),
      budget: createTimeline('budget', transitions, input),
      smartHome: createTimeline('smartHome', transitions, input),
    },
    favouriteLight: isHidden('smartHome', input) ? null : getFavouriteLightDevice(input.smartHomeConfig),
    lightStatusLabels: LIGHT_STATUS_LABELS,
  };
}

function listTransitions({ context: { now, today, zone }, updatedAt }: SnapshotInput): Transition[] {
  const staleAt = Math.max(now, updatedAt + STALE_AFTER_MS);
  const midnights = listDates(today, COUNTDOWN_DAY_COUNT + 1)
    .slice(1)
    .map((date) => ({ startsAt: instantOf({ date, time: '00:00' }, zone), date }));
  const dayStarts = [{ startsAt: now, date: today }, ...midnights];

  return [
    ...dayStarts.filter(({ startsAt }) => startsAt !== staleAt),
    { startsAt: staleAt, date: wallClockAt(staleAt, zone).date },
  ]
    .sort((left, right) => left.startsAt - right.startsAt)
    .map(({ startsAt, date }, index, all) => {
      if (index === all.length - 1) return { startsAt, date, freshness: 'expired' };
      return { startsAt, date, freshness: startsAt < staleAt ? 'fresh' : 'stale' };
    });
}

function createTimeline(kind: WidgetKind, transitions: readonly Transition[], input: SnapshotInput): WidgetEntry[] {
  const entries = transitions.map((transition) => ({
    startsAt: transition.startsAt,
    body: getBodyAtTransition(kind, transition, input),
  }));
  const serializedBodies = entries.map(({ body }) => JSON.stringify(body));
  return entries
    .filter((_entry, index) => serializedBodies[index] !== serializedBodies[index - 1])
    .map(({ startsAt, body }) => ({ startsAt, content: createContent(kind, body) }));
}

function getBodyAtTransition(kind: WidgetKind, { date, freshness }: Transition, input: SnapshotInput): WidgetBody {
  if (isHidden(kind, input)) return { message: 'Hidden in Twofold’s settings', action: null };
  if (freshness === 'fresh') return getModuleBody(kind, date, input);

  // A number of days stays correct without new data, so the countdown keeps it above the message.
  const figure = kind === 'countdown' && freshness === 'stale' ? getModuleBody(kind, date, input).figure : null;
  return figure ? { figure: { ...figure, caption: STALE_MESSAGE } } : { message: STALE_MESSAGE };
}

function getModuleBody(kind: WidgetKind, date: PlainDate, input: SnapshotInput): WidgetBody {
  if (kind === 'smartHome') return getSmartHomeBody(input.smartHomeConfig);
  const getBody = input.modules.find(({ id }) => id === WIDGET_CATALOG[kind].moduleId)?.getWidgetBody;
  return getBody?.({ ...input.context, today: date, locale: input.locale }) ?? { message: STALE_MESSAGE };
}

function isHidden(kind: WidgetKind, { context }: SnapshotInput): boolean {
  return householdOf(context.records).hiddenModules.includes(WIDGET_CATALOG[kind].moduleId);
}
