/** The phone's regional settings. */
export interface Region {
  /** A BCP 47 tag for writing dates and money. */
  locale: string;
  /** ISO 3166 alpha-2. */
  country: string | null;
  /** ISO 4217. */
  currency: string | null;
}
