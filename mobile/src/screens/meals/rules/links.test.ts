import { describe, expect, it } from 'vitest';
import { findLink } from './links';

describe('findLink', () => {
  it.each([
    ['Try this: https://example.com/soup.', 'https://example.com/soup'],
    ['Soup (https://example.com/soup)!', 'https://example.com/soup'],
    ['https://example.com/käse,1234.html?a=b#c', 'https://example.com/käse,1234.html?a=b#c'],
    ['https://example.com/Dal_(dish)', 'https://example.com/Dal_(dish)'],
    ['Http://example.com/soup', 'http://example.com/soup'],
    ['See www.example.com/soup\nlater', 'https://www.example.com/soup'],
    [' example.com/soup ', 'https://example.com/soup'],
  ])('finds the URL in %j', (text, expected) => {
    expect(findLink(text)?.url).toBe(expected);
  });

  it.each(['1.5 l stock', 'Stir.Serve hot', 'file:///soup.html', ''])('returns null for %j', (text) => {
    expect(findLink(text)).toBeNull();
  });
});
