import type { Setting } from '../device/device';

export const isDarkMode: Setting<boolean> = {
  name: 'isDarkMode',
  initial: matchMedia('(prefers-color-scheme: dark)').matches,
};
