import { useWindowDimensions } from 'react-native';

import MathGlyphs from './MathGlyphs';

// The TeX font has a lower x-height than Figtree.
const MATH_TO_TEXT_RATIO = 1.1;

// How far Figtree's baseline is below the middle of a line: half of its ascent (0.95) minus its descent (0.25).
const BASELINE_OFFSET_EM = 0.35;

// The screen and card margins, plus a leading number or icon.
const RESERVED_WIDTH = 104;

const LINE_CLEARANCE = 1;

/**
 * A formula beside text of fontSize, in a row that centers its items. Its margins put the formula's baseline where
 * the text has its own, which needs no baseline support from the platform.
 */
export default function BaselineMath({ layout, fontSize, color }) {
  const { width: windowWidth } = useWindowDimensions();
  const size = Math.min(fontSize * MATH_TO_TEXT_RATIO, (windowWidth - RESERVED_WIDTH) / layout.width);
  const heightAboveMiddle = layout.ascent * size - BASELINE_OFFSET_EM * fontSize;
  const heightBelowMiddle = layout.depth * size + BASELINE_OFFSET_EM * fontSize;
  const halfHeight = Math.max(heightAboveMiddle, heightBelowMiddle) + LINE_CLEARANCE;
  const margins = { marginTop: halfHeight - heightAboveMiddle, marginBottom: halfHeight - heightBelowMiddle };
  return <MathGlyphs layout={layout} size={size} color={color} style={margins} />;
}
