import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import getColor from '../../styles/getColor';
import { UNITS_PER_EM } from '../../typesetting';

const ROLE_COLORS = { highlight: 'primary', placeholder: 'textMuted' };

// Italic glyphs reach past their boxes, and a native Svg clips to its bounds.
const OVERHANG_EM = 0.15;

// A hairline stroke keeps the thin parts of the TeX font visible at text sizes.
const STROKE_WIDTH = 10;

/** Draws a layout at size points per em, in a view of exactly the layout's width and height. */
function MathGlyphs({ layout, size, color = 'text', style }) {
  const theme = useTheme();
  const { width, ascent, depth, paths } = layout;
  // Svg truncates a fractional size, which would rescale the glyphs.
  const overhang = Math.ceil(OVERHANG_EM * size);
  const canvasWidth = Math.ceil(width * size) + 2 * overhang;
  const canvasHeight = Math.ceil((ascent + depth) * size) + 2 * overhang;
  const viewBox = [-overhang, -ascent * size - overhang, canvasWidth, canvasHeight];

  return (
    <View style={[{ width: width * size, height: (ascent + depth) * size, pointerEvents: 'none' }, style]}>
      <Svg
        width={canvasWidth}
        height={canvasHeight}
        viewBox={viewBox.map((length) => Math.round((length / size) * UNITS_PER_EM)).join(' ')}
        style={{ position: 'absolute', left: -overhang, top: -overhang }}
      >
        {paths.map(({ d, role }) => {
          const ink = getColor(theme, ROLE_COLORS[role] ?? color);
          return <Path key={role} d={d} fill={ink} stroke={ink} strokeWidth={STROKE_WIDTH} />;
        })}
      </Svg>
    </View>
  );
}

export default memo(MathGlyphs);
