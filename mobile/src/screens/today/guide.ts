import type { Guide } from '../../navigation/help/guide';

export const guide: Guide = {
  introduction: 'Your day at a glance. Cards appear here as you add events, tasks, meals and more.',
  tiles: [
    { icon: 'bell', label: 'See what is new' },
    { icon: 'search', label: 'Search your household' },
    { icon: 'menu', label: 'Open any module' },
  ],
  tips: [
    'Tap a card to open its module. You can tick tasks and water plants right on the card.',
    'Edit reorders or hides cards, for you alone.',
    'The button beside the two quick actions lists all the others.',
    'A dot on the bell means that your partner has changed something since you last looked.',
    'Your phone’s widget picker has Twofold widgets for shopping, tasks, a countdown, the budget and your lights.',
  ],
};
