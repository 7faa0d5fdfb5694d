import type { AreaContext } from '../household/areaContext';
import { createAppLink } from '../links/appLinks';
import { WIDGET_CATALOG } from './catalog';
import type { WidgetContent, WidgetKind, WidgetSnapshot } from './snapshot';

export const STALE_MESSAGE = 'Open the app to update';

/** Enough for an Android widget that is resized to four grid rows. */
export const MAX_ROW_COUNT = 24;

export type WidgetBody = Partial<Omit<WidgetContent, 'title'>>;

/** `today` can be a future date, so there is no `now`. */
export type WidgetContext = Omit<AreaContext, 'now'> & { locale: string };

/** Returns what a module's widget shows on `context.today`. */
export type WidgetSource = (context: WidgetContext) => WidgetBody;

export function createContent(kind: WidgetKind, body: WidgetBody): WidgetContent {
  const { title, linkName, action } = WIDGET_CATALOG[kind];
  return {
    title,
    link: createAppLink(linkName),
    badge: null,
    action: action ? { label: action.label, link: createAppLink(action.linkName) } : null,
    message: null,
    figure: null,
    rows: [],
    columnCount: 1,
    devices: [],
    ...body,
  };
}

/** The content at `now`. The first entry also covers earlier times, because the device clock can be set back. */
export function selectContent(snapshot: WidgetSnapshot | null, kind: WidgetKind, now: number): WidgetContent {
  const entries = snapshot?.timelines[kind] ?? [];
  const currentEntry = entries.filter(({ startsAt }) => startsAt <= now).pop() ?? entries[0];
  return currentEntry?.content ?? createContent(kind, { message: STALE_MESSAGE });
}
