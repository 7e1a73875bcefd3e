import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { speakMath, typesetMath } from '../../typesetting';
import MathGlyphs from './MathGlyphs';
import useCanTypeset from './useCanTypeset';

/**
 * A formula on one line at its natural size. It shrinks only to respect maxWidth, in points.
 * isDeferred draws it after the first frame.
 */
function InlineMath({ math, size, color, maxWidth = Infinity, allowFontScaling = true, isDeferred, style }) {
  const { t, i18n } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const canTypeset = useCanTypeset(isDeferred);
  const fullSize = allowFontScaling ? size * fontScale : size;
  const layout = canTypeset && typesetMath(math, { language: i18n.language, isDisplay: false });

  return (
    <View accessible role="math" accessibilityLabel={speakMath(math, t)} style={style}>
      {layout ? (
        <MathGlyphs layout={layout} size={Math.min(fullSize, maxWidth / layout.width)} color={color} />
      ) : (
        <View style={{ height: fullSize }} />
      )}
    </View>
  );
}

export default memo(InlineMath);
