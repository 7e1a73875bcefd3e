import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { getGlyph, layoutKeyFace } from '../../editor';
import { MathGlyphs } from '../math';
import { Icon } from '../ui';

const ICONS = {
  more: 'ellipsis-horizontal',
  left: 'arrow-back',
  right: 'arrow-forward',
  backspace: 'backspace-outline',
};

const BRACKET_KEY_IDS = [
  'leftParenthesis',
  'rightParenthesis',
  'leftBracket',
  'rightBracket',
  'leftBrace',
  'rightBrace',
];

/** Digits and brackets are set in the interface font, and so are these small symbols, at a larger size. */
const SMALL_SYMBOL_KEY_IDS = ['decimal', 'separator', 'plus', 'minus', 'times', 'divide'];

const SIZES = { text: 21, smallSymbol: 26, pageSwitch: 16, icon: 22, math: 20, fraction: 13 };

/** A key has a fixed size, so its face does not follow the system's text size. */
const FaceText = styled.Text.attrs({ allowFontScaling: false })`
  font-family: ${({ theme }) => theme.fonts.semibold};
  font-size: ${({ $size }) => $size}px;
  color: ${({ theme }) => theme.colors.text};
`;

export default function KeyFace({ keyId }) {
  const { i18n } = useTranslation();
  if (keyId in ICONS) return <Icon name={ICONS[keyId]} size={SIZES.icon} />;
  if (keyId === 'back') return <FaceText $size={SIZES.pageSwitch}>123</FaceText>;

  const isSmallSymbol = SMALL_SYMBOL_KEY_IDS.includes(keyId);
  if (isSmallSymbol || BRACKET_KEY_IDS.includes(keyId) || /^\d$/.test(keyId)) {
    return <FaceText $size={isSmallSymbol ? SIZES.smallSymbol : SIZES.text}>{getGlyph(keyId, i18n.language)}</FaceText>;
  }
  return <MathGlyphs layout={layoutKeyFace(keyId)} size={keyId === 'fraction' ? SIZES.fraction : SIZES.math} />;
}
