import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { fitMath, speakMath } from '../../typesetting';
import { FLEX_ALIGNMENTS } from './alignments';
import MathGlyphs from './MathGlyphs';
import useContainerWidth from './useContainerWidth';

// A line is never lower than a pair of parentheses, so that x and (x + 1) share a baseline and a height.
const MIN_ASCENT_EM = 0.85;
const MIN_DEPTH_EM = 0.3;

/**
 * Display math that fills the width of its parent: it wraps, shrinks a little and, as a last resort, scrolls.
 * What differs from previousMath is highlighted.
 */
function MathView({ math, size, color, previousMath, hasLeadingEquals, align = 'left', style }) {
  const { t, i18n } = useTranslation();
  const { mathSizes, spacing } = useTheme();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, containerProps] = useContainerWidth(windowWidth - 4 * spacing.lg);

  const fullSize = (size ?? mathSizes.step) * fontScale;
  const options = { language: i18n.language, previousMath, hasLeadingEquals };
  const { layout, scale, isOverflowing } = fitMath(math, width / fullSize, options);
  const fittedSize = fullSize * scale;
  const margins = {
    marginTop: Math.max(0, MIN_ASCENT_EM - layout.ascent) * fittedSize,
    marginBottom: Math.max(0, MIN_DEPTH_EM - layout.depth) * fittedSize,
  };
  const glyphs = <MathGlyphs layout={layout} size={fittedSize} color={color} style={margins} />;
  const speech = speakMath(math, t);

  return (
    <View
      {...containerProps}
      accessible
      role="math"
      accessibilityLabel={hasLeadingEquals ? `${speakMath('=', t)} ${speech}` : speech}
      style={[
        { alignSelf: 'stretch', flexShrink: 1, alignItems: isOverflowing ? 'stretch' : FLEX_ALIGNMENTS[align] },
        style,
      ]}
    >
      {isOverflowing ? (
        <ScrollView
          horizontal
          persistentScrollbar
          contentContainerStyle={{ paddingVertical: spacing.sm, paddingRight: spacing.xs }}
        >
          {glyphs}
        </ScrollView>
      ) : (
        glyphs
      )}
    </View>
  );
}

export default memo(MathView);
