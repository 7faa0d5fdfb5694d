import type { Guide } from '../../navigation/help/guide';

export const guide: Guide = {
  introduction:
    'Twofold has no accounts. Your household lives on your two phones, and the server cannot read what it stores.',
  tiles: [
    { icon: 'user-plus', label: 'Invite your partner' },
    { icon: 'grid', label: 'Choose your modules' },
    { icon: 'key', label: 'Save your recovery code' },
  ],
  tips: [
    'An invite works once and lasts 7 days. Send it only to your partner.',
    'If you lose your phone, your recovery code gets you back in. Keep it somewhere else.',
    'Export saves your household as a zip. Import brings in calendars and loyalty cards from other apps.',
    'Hiding a module hides it for both of you, and deletes nothing.',
    'Changes made with no signal are kept, and sync when you are back online.',
    'Changing the currency changes the symbol. It does not convert amounts.',
  ],
};
