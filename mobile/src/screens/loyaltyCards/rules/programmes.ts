import { fold } from '../../../utils/text';
import type { CardFormat } from './barcodeFormats';

export interface Programme {
  name: string;
  color: string;
  /** A suggestion: programmes issue cards in more than one format. */
  format: CardFormat;
}

export interface ProgrammeRegion {
  /** ISO 3166 alpha-2. */
  country: string;
  title: string;
  items: readonly Programme[];
}

const REGIONS: readonly ProgrammeRegion[] = [
  {
    country: 'AT',
    title: 'Austria',
    items: [
      { name: 'Billa', color: '#FFD500', format: 'ean13' },
      { name: 'BIPA', color: '#D6007A', format: 'ean13' },
      // Its DataBar Expanded code cannot be scanned with expo-camera.
      { name: 'jö Bonus Club', color: '#F7C600', format: 'none' },
    ],
  },
  {
    country: 'FR',
    title: 'France',
    items: [
      { name: 'Auchan', color: '#D6180B', format: 'ean13' },
      { name: 'Carrefour', color: '#1E4F9E', format: 'ean13' },
      { name: 'E.Leclerc', color: '#0B70B5', format: 'ean13' },
      { name: 'Intermarché', color: '#2B2B2B', format: 'gs1_128' },
    ],
  },
  {
    country: 'DE',
    title: 'Germany',
    items: [
      { name: 'DeutschlandCard', color: '#5B2C83', format: 'ean13' },
      { name: 'dm', color: '#1F2F7A', format: 'ean13' },
      { name: 'Kaufland Card', color: '#D10A14', format: 'qr' },
      { name: 'Lidl Plus', color: '#FFE100', format: 'qr' },
      { name: 'PAYBACK', color: '#0046AA', format: 'ean13' },
    ],
  },
  {
    country: 'NL',
    title: 'Netherlands',
    items: [
      { name: 'Albert Heijn Bonuskaart', color: '#00A8E1', format: 'ean13' },
      { name: 'HEMA', color: '#D8121F', format: 'code128' },
      { name: 'Jumbo', color: '#F2B817', format: 'ean13' },
      { name: 'Kruidvat', color: '#C8102E', format: 'ean13' },
    ],
  },
  {
    country: 'CH',
    title: 'Switzerland',
    items: [
      { name: 'Coop Supercard', color: '#0069B4', format: 'ean13' },
      { name: 'Manor', color: '#C4122F', format: 'qr' },
      { name: 'Migros Cumulus', color: '#FF7A1A', format: 'ean13' },
      { name: 'Ochsner Sport', color: '#23272B', format: 'code128' },
    ],
  },
  {
    country: 'GB',
    title: 'United Kingdom',
    items: [
      { name: 'Boots Advantage Card', color: '#14215C', format: 'code128' },
      { name: 'Morrisons More', color: '#00563F', format: 'gs1_128' },
      { name: 'Nectar', color: '#7B2BD1', format: 'gs1_128' },
      { name: 'Superdrug', color: '#D4007F', format: 'ean13' },
      { name: 'Tesco Clubcard', color: '#00539F', format: 'gs1_128' },
    ],
  },
  {
    country: 'US',
    title: 'United States',
    items: [
      { name: 'CVS ExtraCare', color: '#CC0000', format: 'ean13' },
      { name: 'Kroger', color: '#134B97', format: 'ean13' },
      { name: 'Safeway', color: '#B5161C', format: 'ean13' },
      { name: 'Walgreens', color: '#D81E34', format: 'pdf417' },
    ],
  },
];

/** Ignores case, accents and punctuation: "e leclerc" matches "E.Leclerc". */
export function getSearchKey(text: string): string {
  return fold(text).replace(/[\s.'’-]/g, '');
}

const PROGRAMMES_BY_KEY = new Map(
  REGIONS.flatMap(({ items }) => items).map((programme) => [getSearchKey(programme.name), programme]),
);

export function findProgramme(name: string): Programme | undefined {
  return PROGRAMMES_BY_KEY.get(getSearchKey(name));
}

/** Returns the programmes whose name or country matches `query`, grouped by country, with `homeCountry` first. */
export function searchProgrammes(query: string, homeCountry: string | null): ProgrammeRegion[] {
  const queryKey = getSearchKey(query);
  const isMatch = (programme: Programme, region: ProgrammeRegion): boolean =>
    getSearchKey(programme.name).includes(queryKey) || getSearchKey(region.title).startsWith(queryKey);

  const homeRegions = REGIONS.filter(({ country }) => country === homeCountry);
  const otherRegions = REGIONS.filter(({ country }) => country !== homeCountry);
  return [...homeRegions, ...otherRegions]
    .map((region) => ({ ...region, items: region.items.filter((programme) => isMatch(programme, region)) }))
    .filter(({ items }) => items.length > 0);
}
