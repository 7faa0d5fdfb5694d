import { getLocales, type Locale } from 'expo-localization';
import type { Region } from '../src/services/ports/region';

export function readRegion(): Region {
  const [locale] = getLocales();
  return {
    locale: formattingTag(locale),
    // A region can also be a number, such as 419 for Latin America.
    country: locale.regionCode?.length === 2 ? locale.regionCode : null,
    currency: locale.currencyCode,
  };
}

// iOS sets the region apart from the language, and it is the region that says how dates and money are written.
function formattingTag({ languageTag, languageCode, languageScriptCode, regionCode }: Locale): string {
  if (!languageCode || !regionCode) return languageTag;
  const chosenScript = languageTag.split('-').filter((part) => part === languageScriptCode);
  return [languageCode, ...chosenScript, regionCode].join('-');
}
