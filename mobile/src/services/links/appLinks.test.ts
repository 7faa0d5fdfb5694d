import { describe, expect, it } from 'vitest';
import { APP_LINK_NAMES, createAppLink, parseAppLink } from './appLinks';

describe('parseAppLink', () => {
  it.each(APP_LINK_NAMES)('parses the link created for %s', (name) => {
    expect(parseAppLink(createAppLink(name))?.name).toBe(name);
  });

  it.each(['twofold://open/tasks/', 'Twofold://Open/Tasks', ' twofold://open/tasks\n', 'twofold://open/tasks?a=1#b'])(
    'accepts the spelling %j',
    (url) => {
      expect(parseAppLink(url)?.name).toBe('tasks');
    },
  );

  it('decodes the query', () => {
    expect(parseAppLink('twofold://open/tasks?text=cr%C3%A8me+fra%C3%AEche')?.query.get('text')).toBe('crème fraîche');
  });

  it.each([
    '',
    'twofold://open/',
    'twofold://open/documents',
    'twofold://open/constructor',
    'twofold://open/tasks/1',
    'twofold://join/abcdefgh#secret',
    'https://example.com/twofold://open/tasks',
  ])('returns null for %j', (url) => {
    expect(parseAppLink(url)).toBeNull();
  });
});
