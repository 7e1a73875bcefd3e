import AppText from './AppText';

/** Headings start large; beyond this scale a long word would not fit a 320-point screen. */
const MAX_FONT_SCALE = 1.6;

/** Text that screen readers list as a heading. */
export default function Heading({ variant = 'heading', ...textProps }) {
  return <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} role="heading" variant={variant} {...textProps} />;
}
