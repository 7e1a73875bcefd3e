import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import getColor from '../../styles/getColor';
import { UNITS_PER_EM } from '../../typesetting';
import AppText from '../ui/AppText';

/** In font units: a white outline that separates a label from the lines under it, and a hairline that weights it. */
const HALO_WIDTH = 260;
const GLYPH_STROKE_WIDTH = 10;

function renderShape({ d, stroke, strokeWidth, dashes, fill = 'none', opacity }, theme, key) {
  return (
    <Path
      key={key}
      d={d}
      stroke={getColor(theme, stroke)}
      strokeWidth={strokeWidth}
      strokeDasharray={dashes}
      fill={getColor(theme, fill)}
      opacity={opacity}
    />
  );
}

function renderLabel({ paths, size, left, top, ascent, color, hasHalo }, theme, key) {
  const d = paths.map((path) => path.d).join('');
  const ink = getColor(theme, color);
  return (
    <G key={key} transform={`translate(${left} ${top + ascent}) scale(${size / UNITS_PER_EM})`}>
      {hasHalo && <Path d={d} fill="none" stroke={theme.colors.surface} strokeWidth={HALO_WIDTH} />}
      <Path d={d} fill={ink} stroke={ink} strokeWidth={GLYPH_STROKE_WIDTH} />
    </G>
  );
}

/** Draws the result of layoutFigure at scale. */
export default function Drawing({ drawing: { width, height, layers, captions }, scale }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const { fontSize, lineHeight } = theme.typography.captionStrong;

  return (
    <View>
      <Svg width={Math.round(width * scale)} height={Math.round(height * scale)}>
        <G transform={`scale(${scale})`} strokeLinecap="round" strokeLinejoin="round">
          {layers.map((layer, index) => (layer.type === 'label' ? renderLabel : renderShape)(layer, theme, index))}
        </G>
      </Svg>
      {captions.map(({ key, left, centerY }) => (
        <AppText
          key={key}
          variant="captionStrong"
          color="textMuted"
          allowFontScaling={false}
          style={{
            position: 'absolute',
            left: left * scale,
            top: centerY * scale - lineHeight / 2,
            fontSize: fontSize * scale,
          }}
        >
          {t(key)}
        </AppText>
      ))}
    </View>
  );
}
