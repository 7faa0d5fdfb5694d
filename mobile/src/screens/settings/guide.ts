import type { Guide } from '../../navigation/help/guide';

export const guide: Guide = {
  introduction:
    'Twofold has no accounts. Your household lives on your two phones, and the server cannot read what it stores.',
  tiles: [
    { icon: 'user-plus', label: 'Invite your partner' },
    { icon: 'grid', label: 'Choose your modules' },
    { icon: 'refresh-cw', label: 'Check the sync' },
  ],
  tips: [
    'An invite works once and lasts 7 days. Send it only to your partner.',
    'Hiding a module hides it for both of you, and deletes nothing.',
    'Changes made with no signal are kept, and sync when you are back online.',
    'Changing the currency changes the symbol. It does not convert amounts.',
  ],
};
