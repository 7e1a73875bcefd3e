import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { CARET_EXTENT, findCaretPosition, findNearestCaret, layoutCell } from '../../editor';
import { MathGlyphs } from '../math';
import { AppText } from '../ui';
import Caret from './Caret';
import useScrollToCaret from './useScrollToCaret';

/** Room for an exponent and for brackets, in em, so that typing one does not move the baseline. */
const MIN_EXTENT = { ascent: 0.95, depth: 0.4 };

/** Taller math is scaled down, so that the field never pushes the keypad off the screen. */
const MAX_MATH_HEIGHT = 104;
const MAX_FONT_SCALE = 1.5;
const MAX_HINT_FONT_SCALE = 1.3;

const PREFIX_GAP_EM = 0.28;
const NO_PREFIX = [];

/** Returns the font size, ascent and height, in points, of layouts set side by side on one baseline. */
function measureLine(layouts, preferredSize) {
  const ascent = Math.max(MIN_EXTENT.ascent, ...layouts.map((layout) => layout.ascent));
  const depth = Math.max(MIN_EXTENT.depth, ...layouts.map((layout) => layout.depth));
  const size = Math.min(preferredSize, MAX_MATH_HEIGHT / (ascent + depth));
  return { size, ascent: ascent * size, height: (ascent + depth) * size };
}

/**
 * One cell of an answer, typeset after prefixLayouts. It shows caret unless that is null, and calls onMoveCaret, if
 * given, with the caret nearest to a tap. box is { minHeight, paddingX, paddingY } in points.
 */
function EditableMath({
  cell,
  cellIndex,
  caret,
  onMoveCaret,
  box,
  size: preferredSize,
  hint,
  prefixLayouts = NO_PREFIX,
}) {
  const { i18n } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const layout = useMemo(() => layoutCell(cell, cellIndex, i18n.language), [cell, cellIndex, i18n.language]);

  const layouts = [...prefixLayouts, layout];
  const { size, ascent, height } = measureLine(layouts, preferredSize * Math.min(fontScale, MAX_FONT_SCALE));
  const verticalPadding = Math.max(box.paddingY, (box.minHeight - height) / 2);
  const baseline = verticalPadding + ascent;
  const originX = prefixLayouts.reduce((x, { width }) => x + (width + PREFIX_GAP_EM) * size, box.paddingX);

  const position = caret && findCaretPosition(layout, caret);
  const caretX = position ? originX + position.x * size : undefined;
  const scrollProps = useScrollToCaret(caretX);

  function handleTap({ nativeEvent: { locationX, locationY } }) {
    onMoveCaret(findNearestCaret(layout, { x: (locationX - originX) / size, y: (locationY - baseline) / size }));
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0 }}
      contentContainerStyle={{ flexGrow: 1 }}
      {...scrollProps}
    >
      <View
        testID="editable-math"
        onStartShouldSetResponder={() => Boolean(onMoveCaret)}
        onResponderRelease={handleTap}
        style={{
          flexGrow: 1,
          flexDirection: 'row',
          gap: PREFIX_GAP_EM * size,
          height: height + 2 * verticalPadding,
          paddingHorizontal: box.paddingX,
          pointerEvents: 'box-only',
        }}
      >
        {layouts.map((part, index) => (
          <MathGlyphs key={index} layout={part} size={size} style={{ marginTop: baseline - part.ascent * size }} />
        ))}
        {hint && cell.length === 0 && (
          <AppText color="textMuted" maxFontSizeMultiplier={MAX_HINT_FONT_SCALE} style={{ alignSelf: 'center' }}>
            {hint}
          </AppText>
        )}
        {position && (
          <Caret
            key={`${caretX},${position.y}`}
            x={caretX}
            top={baseline + (position.y - CARET_EXTENT.ascent * position.scale) * size}
            height={(CARET_EXTENT.ascent + CARET_EXTENT.depth) * position.scale * size}
          />
        )}
      </View>
    </ScrollView>
  );
}

export default memo(EditableMath);
