import type { IconName } from '../../../theme/icons';

interface DefaultCategory {
  /** Part of the derived id, so it never changes. */
  key: string;
  name: string;
  icon: IconName;
  /** Comma-separated. They match as word prefixes, so short words such as "bar" and "spar" are omitted. */
  keywords: string;
}

export const DEFAULT_CATEGORIES: readonly DefaultCategory[] = [
  {
    key: 'groceries',
    name: 'Groceries',
    icon: 'shopping-cart',
    keywords: `grocer, supermarket, supermarkt, supermarché, supermercado, supermercato, bakery, bäckerei, boulangerie,
      butcher, metzgerei, aldi, lidl, tesco, sainsbury, asda, waitrose, morrisons, co-op, coop, migros, rewe, edeka,
      kaufland, carrefour, leclerc, albert heijn, mercadona, kroger, safeway, trader joe, whole foods`,
  },
  {
    key: 'eatingOut',
    name: 'Eating out',
    icon: 'coffee',
    keywords: `restaurant, ristorante, café, caffè, coffee, bistro, brasserie, trattoria, pizza, pizzeria, burger, sushi,
      kebab, grill, diner, takeaway, mcdonald, starbucks`,
  },
  { key: 'housing', name: 'Housing', icon: 'home', keywords: 'rent, landlord, letting, mortgage, miete, loyer' },
  {
    key: 'bills',
    name: 'Bills',
    icon: 'zap',
    keywords: 'energy, electricity, broadband, internet, telecom, telekom, vodafone, stadtwerke',
  },
  {
    key: 'transport',
    name: 'Transport',
    icon: 'truck',
    keywords:
      'petrol, fuel, gas station, tankstelle, parking, garage, taxi, rail, bahn, shell, esso, chevron, sncf, sbb',
  },
  {
    key: 'household',
    name: 'Household',
    icon: 'tool',
    keywords: 'hardware, furniture, garden cent, baumarkt, ikea, bauhaus, hornbach, b&q, leroy merlin, home depot',
  },
  {
    key: 'health',
    name: 'Health and care',
    icon: 'heart',
    keywords: `pharmacy, pharmacie, farmacia, apotheke, apotheek, chemist, drogerie, dentist, optician, clinic, barber,
      boots, rossmann, walgreens, cvs`,
  },
  { key: 'insurance', name: 'Insurance', icon: 'shield', keywords: 'insurance, assurance, versicherung' },
  {
    key: 'clothes',
    name: 'Clothes',
    icon: 'shopping-bag',
    keywords: 'clothing, fashion, shoe, h&m, zara, uniqlo, primark',
  },
  {
    key: 'leisure',
    name: 'Leisure',
    icon: 'film',
    keywords: 'cinema, kino, theatre, theater, museum, concert, gym, fitness, books, netflix, spotify',
  },
  { key: 'travel', name: 'Travel', icon: 'map', keywords: 'hotel, hostel, camping, airline, airways, airbnb, booking' },
  { key: 'gifts', name: 'Gifts', icon: 'gift', keywords: 'gift, florist, flowers, blumen' },
];
