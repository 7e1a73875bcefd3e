/** Each tone's color has a contrast of at least 4.5:1 on its tint and on white. */
const primary = { color: '#0A63DB', tint: '#E6F0FE' };

export const tones = {
  primary,
  basic: { color: '#00796B', tint: '#E0F4F1' },
  intermediate: primary,
  university: { color: '#6A2FB8', tint: '#F1EAFB' },
  correct: { color: '#17753A', tint: '#E5F6EB' },
  wrong: { color: '#C22B3A', tint: '#FDECEE' },
  wrongForm: { color: '#8A5300', tint: '#FFF4DC' },
  streak: { color: '#B84A00', tint: '#FFEFE2' },
  reward: { color: '#8A5300', tint: '#FFF4DC' },
  neutral: { color: '#5C6673', tint: '#EBEFF5' },
};

export const colors = {
  primary: primary.color,
  text: '#18212E',
  textMuted: '#5C6673',
  textInverse: '#FFFFFF',
  border: '#DFE4EB',
  background: '#F6F8FB',
  surface: '#FFFFFF',
  keypad: '#EBEFF5',
  functionKey: '#DCE5F4',
  star: '#F5A800',
  track: '#E6EAF0',
  primarySoft: '#9DC1F1',
  overlayLight: 'rgba(255, 255, 255, 0.18)',
  transparent: 'transparent',
};
