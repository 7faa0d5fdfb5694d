import type { Guide } from '../../navigation/help/guide';

export const guide: Guide = {
  introduction: 'Control your own Home Assistant. Your phone talks to it directly.',
  tiles: [
    { icon: 'sun', label: 'Lights' },
    { icon: 'sliders', label: 'Blinds and doors' },
    { icon: 'play', label: 'Scenes' },
  ],
  tips: [
    'To connect, you need your server’s address and a long-lived access token, from your Home Assistant profile under Security.',
    'The token stays on this phone, so each of you connects separately.',
    'Star a device to put it on Today and in the Smart home widget.',
    'Garage doors, gates and doors ask before they move. A command that fails is never sent later.',
  ],
};
