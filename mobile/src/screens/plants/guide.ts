import type { Guide } from '../../navigation/help/guide';

export const guide: Guide = {
  introduction: 'See which plants are thirsty, and who watered them last.',
  tiles: [
    { icon: 'droplet', label: 'Water in one tap' },
    { icon: 'bell', label: 'Remind you both' },
    { icon: 'clock', label: 'See the history' },
  ],
  tips: [
    'The bar empties day by day until the plant is due. Watered fills it again on both phones.',
    'You are both reminded at 9 in the morning on the day a plant is due.',
    'Forgot to tap? Open the plant and use Add a day.',
  ],
};
