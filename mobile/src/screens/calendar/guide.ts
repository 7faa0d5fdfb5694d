import type { Guide } from '../../navigation/help/guide';

export const guide: Guide = {
  introduction: 'See who is where, and when. Open tasks and special days show here too.',
  tiles: [
    { icon: 'grid', label: 'Month or agenda' },
    { icon: 'repeat', label: 'Events that repeat' },
    { icon: 'bell', label: 'Reminders' },
  ],
  tips: [
    'Hold a day to add an event on it. Tap the month’s name to jump to a date.',
    'An event has the colour of whoever takes part, and only they are reminded. All-day events remind at 9 in the morning.',
    'When you change a repeating event, you choose which of its dates change.',
    'Add to phone calendar makes a copy, which does not follow later changes.',
  ],
};
