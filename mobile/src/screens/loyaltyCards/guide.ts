import type { Guide } from '../../navigation/help/guide';

export const guide: Guide = {
  introduction: 'Scan a card once, and you both have it at the till, even with no signal.',
  tiles: [
    { icon: 'camera', label: 'Scan or type it' },
    { icon: 'sun', label: 'Bright at the till' },
    { icon: 'star', label: 'Star your favourites' },
  ],
  tips: [
    'Your starred cards come first, here and on Today. Your partner has stars of their own.',
    'If a scanner struggles, tap Enlarge code.',
    'Some cards print one number and encode another, so scan a card if you can.',
    'In the shop, reach your cards from the top of the Shopping list.',
  ],
};
