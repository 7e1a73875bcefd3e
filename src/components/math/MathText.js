import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { translateMessage } from '../../locales';
import { speakText, typesetSentence } from '../../typesetting';
import AppText from '../ui/AppText';
import { FLEX_ALIGNMENTS } from './alignments';
import BaselineMath from './BaselineMath';
import useCanTypeset from './useCanTypeset';

const WORD_SPACE_EM = 0.25;

/**
 * Text with math between backticks, given as children (translated) or as message. It is a wrapping row of words,
 * because a view inside a native Text has no reliable baseline. isDeferred draws it after the first frame.
 */
function MathText({
  children,
  message,
  variant = 'body',
  color,
  align = 'left',
  isDeferred,
  maxFontSizeMultiplier,
  style,
  ...viewProps
}) {
  const { t, i18n } = useTranslation();
  const { typography } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, maxFontSizeMultiplier ?? Infinity);
  const canTypeset = useCanTypeset(isDeferred);
  const text = message ? translateMessage(t, message) : children;
  const textProps = { variant, color, maxFontSizeMultiplier };
  const hasMath = text.includes('`');

  if (!hasMath || !canTypeset) {
    // Until the math is typeset, its source holds about the same space.
    return (
      <AppText {...textProps} align={align} style={[style, hasMath && styles.pending]} {...viewProps}>
        {text}
      </AppText>
    );
  }

  const { lineHeight } = typography[variant];
  const fontSize = typography[variant].fontSize * fontScale;
  const wordSpace = WORD_SPACE_EM * fontSize;

  const renderPiece = (piece, index) =>
    piece.layout ? (
      <BaselineMath key={index} layout={piece.layout} fontSize={fontSize} color={color} />
    ) : (
      <AppText key={index} {...textProps}>
        {piece.text}
      </AppText>
    );

  const renderWord = ({ pieces, continuesFormula }, index) => (
    <View
      key={index}
      style={[styles.word, { minHeight: lineHeight * fontScale, marginLeft: continuesFormula ? -wordSpace : 0 }]}
    >
      {pieces.map(renderPiece)}
    </View>
  );

  return (
    <View
      accessible
      accessibilityRole="text"
      accessibilityLabel={speakText(text, t)}
      style={[styles.sentence, { columnGap: wordSpace, justifyContent: FLEX_ALIGNMENTS[align] }, style]}
      {...viewProps}
    >
      {typesetSentence(text, i18n.language).map(renderWord)}
    </View>
  );
}

export default memo(MathText);

const styles = StyleSheet.create({
  sentence: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', flexShrink: 1 },
  word: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  pending: { opacity: 0 },
});
