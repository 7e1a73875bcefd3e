import { colors, tones } from './colors';
import { fonts, mathSizes, typography } from './typography';

const theme = {
  colors,
  tones,
  fonts,
  typography,
  mathSizes,
  spacing: { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: { key: 8, card: 12, sheet: 20, pill: 999 },
  sizes: { button: 52, touchTarget: 44, maxContentWidth: 600 },
  durations: { short: 150, medium: 250 },
  shadows: { card: '0 1px 4px rgba(24, 33, 46, 0.08)', raised: '0 8px 20px rgba(10, 99, 219, 0.22)' },
};

export default theme;
