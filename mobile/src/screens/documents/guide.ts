import type { Guide } from '../../navigation/help/guide';

export const guide: Guide = {
  introduction: 'Important papers, kept on both phones behind your face, fingerprint or passcode.',
  tiles: [
    { icon: 'camera', label: 'Scan to PDF' },
    { icon: 'wifi-off', label: 'Open with no signal' },
    { icon: 'lock', label: 'Locked and encrypted' },
  ],
  tips: [
    'Scan pages, choose a photo, or add files of up to 25 MB each.',
    'Each row says whether its file is backed up and whether it is on this phone.',
    'A deleted document stays in the bin for 30 days, and either of you can restore it.',
    'Documents never show on Today, in alerts or in the search at the top. Use the search field in Documents.',
  ],
};
