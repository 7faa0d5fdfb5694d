import { getCalendars, getLocales } from 'expo-localization';
import { clock } from '../../adapters/clock';
import { readRegion } from '../../adapters/region';

afterEach(() => jest.useRealTimers());

test.each([
  ['forward', 1000],
  ['back', -3_600_000],
])('the clock follows a new zone while the app runs, with the time moving %s', (_, step) => {
  jest.useFakeTimers({ now: Date.parse('2027-03-10T09:00:00Z') });
  jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Europe/Berlin' }]);
  expect(clock.timeZone()).toBe('Europe/Berlin');

  jest.mocked(getCalendars).mockReturnValue([{ timeZone: 'Asia/Tokyo' }]);
  jest.setSystemTime(Date.now() + step);
  expect(clock.timeZone()).toBe('Asia/Tokyo');
});

test.each([
  [['en-US', 'en', null, 'CH', 'CHF'], { locale: 'en-CH', country: 'CH', currency: 'CHF' }],
  [['en-GB', 'en', 'Latn', 'GB', 'GBP'], { locale: 'en-GB', country: 'GB', currency: 'GBP' }],
  [['zh-Hant', 'zh', 'Hant', 'HK', 'HKD'], { locale: 'zh-Hant-HK', country: 'HK', currency: 'HKD' }],
  [['es-419', 'es', null, '419', null], { locale: 'es-419', country: null, currency: null }],
  [['de', 'de', null, null, null], { locale: 'de', country: null, currency: null }],
])('the settings %j give the region %j', (settings, region) => {
  const [languageTag, languageCode, languageScriptCode, regionCode, currencyCode] = settings;
  jest
    .mocked(getLocales)
    .mockReturnValue([{ languageTag, languageCode, languageScriptCode, regionCode, currencyCode }]);

  expect(readRegion()).toEqual(region);
});
