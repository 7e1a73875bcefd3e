import { useTranslation } from 'react-i18next';
import { useTheme } from 'styled-components/native';

import { getGlyph, layoutKeyFace } from '../../editor';
import { MathGlyphs } from '../math';
import { AppText, Icon } from '../ui';

const ICONS = {
  more: 'ellipsis-horizontal',
  left: 'arrow-back',
  right: 'arrow-forward',
  backspace: 'backspace-outline',
};

const TEXT_KEY_IDS = [
  ...'0123456789',
  ...['decimal', 'separator', 'plus', 'minus', 'times', 'divide', 'equals', 'less', 'greater', 'factorial'],
  ...['leftParenthesis', 'rightParenthesis', 'leftBracket', 'rightBracket', 'leftBrace', 'rightBrace'],
];

const MATH_SIZE = 19;
const FRACTION_SIZE = 13;

/** Keys have a fixed size, so their text grows only this far with the system's text size. */
const MAX_FONT_SCALE = 1.3;

export default function KeyFace({ keyId }) {
  const { i18n } = useTranslation();
  const { fonts } = useTheme();
  if (keyId in ICONS) return <Icon name={ICONS[keyId]} size={22} />;
  if (keyId !== 'back' && !TEXT_KEY_IDS.includes(keyId)) {
    return <MathGlyphs layout={layoutKeyFace(keyId)} size={keyId === 'fraction' ? FRACTION_SIZE : MATH_SIZE} />;
  }
  return (
    <AppText
      variant={keyId === 'back' ? 'heading' : 'title'}
      style={{ fontFamily: fonts.semibold }}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {keyId === 'back' ? '123' : getGlyph(keyId, i18n.language)}
    </AppText>
  );
}
