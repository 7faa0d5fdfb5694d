const light = {
  page: '#FCF6EE',
  card: '#FFFFFF',
  tint: '#FBE7DA',
  line: '#EADDCC',
  outline: '#9A8471',
  text: '#35231A',
  muted: '#77604F',
  accent: '#B4451D',
  onAccent: '#FFFFFF',
  done: '#27734F',
  danger: '#B92D3A',
  water: '#256E9E',
  onSwatch: '#FFFFFF',
  scrim: '#1B151299',
  // Scanners need dark on light, whatever the theme.
  codeInk: '#000000',
  codePaper: '#FFFFFF',
};

export type Colors = typeof light;

const dark: Colors = {
  ...light,
  page: '#1B1512',
  card: '#28201B',
  tint: '#43281B',
  line: '#3D322A',
  outline: '#8A7767',
  text: '#F6EDE3',
  muted: '#BCA896',
  accent: '#F59A6E',
  onAccent: '#2A1408',
  done: '#72CFA0',
  danger: '#FF929A',
  water: '#7DBFEA',
  scrim: '#000000B3',
};

export const palettes = { light, dark };

/** The colours that text and icons can take. */
export type Tone = 'text' | 'muted' | 'accent' | 'done' | 'danger' | 'water' | 'onAccent' | 'onSwatch';

/** What people choose from for themselves and their things. Each carries `onSwatch` text in both themes. */
export const memberColors = [
  { name: 'Teal', value: '#2F6F73' },
  { name: 'Purple', value: '#7A4E9E' },
  { name: 'Rust', value: '#B4451D' },
  { name: 'Blue', value: '#2B63B0' },
  { name: 'Berry', value: '#B0356B' },
  { name: 'Olive', value: '#5C7025' },
] as const;
