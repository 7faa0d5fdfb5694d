import type { Guide } from '../../navigation/help/guide';

export const guide: Guide = {
  introduction: 'Birthdays, anniversaries and countdowns, with the next one first.',
  tiles: [
    { icon: 'gift', label: 'Count the days' },
    { icon: 'bell', label: 'Remind you both' },
    { icon: 'file-text', label: 'Note gift ideas' },
  ],
  tips: [
    'Switch on “I know the year” to see the age or the number of years.',
    'A reminder comes to both phones at 9 in the morning, on the day or up to 30 days before.',
    'The soonest pinned day heads the list, and shows on Today and in the Countdown widget, for both of you.',
    '29 February falls on 28 February in a year that has none.',
  ],
};
