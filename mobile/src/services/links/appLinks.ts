import { APP_SCHEME } from '@twofold/protocol';

/** Pinned shortcuts and users' automations store these links, so a name never changes. */
export const APP_LINK_NAMES = [
  'today',
  'shopping',
  'add-item',
  'tasks',
  'add-task',
  'countdown',
  'budget',
  'add-expense',
  'loyalty-cards',
  'smart-home',
] as const;

export type AppLinkName = (typeof APP_LINK_NAMES)[number];

/** Any app or web page can open a link, so a link only selects a screen and never changes data. */
export interface AppLink {
  name: AppLinkName;
  query: URLSearchParams;
}

const APP_LINK_PATTERN = new RegExp(`^${APP_SCHEME}://open/([a-z-]+)/?(?:\\?([^#]*))?(?:#.*)?$`, 'i');

export function createAppLink(name: AppLinkName): string {
  return `${APP_SCHEME}://open/${name}`;
}

/** Returns null for any other URL, such as an invite. */
export function parseAppLink(url: string): AppLink | null {
  const [, path, query = ''] = APP_LINK_PATTERN.exec(url.trim()) ?? [];
  const name = APP_LINK_NAMES.find((candidate) => candidate === path?.toLowerCase());
  return name ? { name, query: new URLSearchParams(query) } : null;
}
