const fixedColors = {
  brand: '#004225',
  accent: '#CDF26E',
  onAccent: '#06281A',
  recording: '#D92D20',
  onRecording: '#FFFFFF',
  processing: '#F5B544',
  onProcessing: '#2B1A00',
  scrim: 'rgba(6, 16, 11, 0.6)',
};

export const lightPalette = {
  ...fixedColors,
  background: '#F6F5F0',
  surface: '#FFFFFF',
  surfaceVariant: '#E9EAE2',
  surfaceSelected: '#FFFFFF',
  text: '#11201A',
  textMuted: '#56655D',
  border: '#E1E2DA',
  primary: '#004225',
  onPrimary: '#FFFFFF',
  danger: '#C4281C',
  dangerSurface: '#FDE7E4',
  warning: '#7A4A00',
  warningSurface: '#FDEFD0',
};

export const darkPalette = {
  ...fixedColors,
  background: '#0C1210',
  surface: '#18211D',
  surfaceVariant: '#232E29',
  surfaceSelected: '#3A4842',
  text: '#EEF3EF',
  textMuted: '#9FADA5',
  border: '#2A3630',
  primary: '#CDF26E',
  onPrimary: '#06281A',
  danger: '#FF8A80',
  dangerSurface: '#3B1815',
  warning: '#FFD58A',
  warningSurface: '#382A0C',
};

/** The partner's deep green, the same in light and dark mode. */
export const partnerPalette = {
  ...darkPalette,
  background: '#004225',
  surface: '#135639',
  surfaceVariant: '#00351E',
  text: '#FFFFFF',
  textMuted: '#B2D3C1',
  border: '#2C6A4E',
};

/** @typedef {keyof typeof lightPalette} ColorName */
