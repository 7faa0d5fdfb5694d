// Feather has no bulb, blind or garage. These use its 24-point grid and stroke.
export const DEVICE_ICON_PATHS = {
  light: 'M9 17v-1c0-1.6-3-3.2-3-7a6 6 0 0 1 12 0c0 3.8-3 5.4-3 7v1zM10 21h4',
  cover: 'M3 4h18M5 4v12h14V4M5 8h14M5 12h14M12 16v4',
  entrance: 'M3 20V9l9-5 9 5v11M7 20v-8h10v8zM7 16h10',
  scene: 'M10 6l2 5.5 5.5 2-5.5 2-2 5.5-2-5.5-5.5-2 5.5-2zM19 3v5M16.5 5.5h5',
};
