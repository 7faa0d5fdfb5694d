import type { Guide } from '../../navigation/help/guide';

export const guide: Guide = {
  introduction: 'Share out what needs doing, once or again and again.',
  tiles: [
    { icon: 'users', label: 'For one or both' },
    { icon: 'repeat', label: 'Repeat and take turns' },
    { icon: 'bell', label: 'Reminders' },
  ],
  tips: [
    'End a task with its schedule, such as “Bins every Tuesday” or “Call Mum tomorrow at 7pm”.',
    'Tap + while the field is empty for the full form, with reminders and notes.',
    'Ticking a repeating task brings up the next one. Missed dates do not pile up.',
    'Tap a task to edit it, or swipe left to delete it. Deleting an open repeating task ends its repeats.',
  ],
};
