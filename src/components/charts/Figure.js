import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import styled, { useTheme } from 'styled-components/native';

import { layoutFigure } from '../../figures';
import { translateMessage } from '../../locales';
import { speakText } from '../../typesetting';
import Drawing from './Drawing';

/**
 * A graph, number line, sign chart or division, centered in its parent's width. Only a graph's layout adapts to
 * maxHeight. A drawing that is still higher is scaled down, to minScale at most.
 */
function Figure({ figure, maxHeight = Infinity, minScale = 1 }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { sizes, spacing } = useTheme();
  const { width: windowWidth } = useWindowDimensions();
  // Until it is measured, the width is that of a prompt card's content: the screen less its margins and the padding.
  const [width, setWidth] = useState(Math.min(windowWidth, sizes.maxContentWidth) - 4 * spacing.lg);
  const drawing = useMemo(
    () => layoutFigure(figure, { width, maxHeight, language }),
    [figure, width, maxHeight, language],
  );
  const scale = Math.min(1, width / drawing.width, Math.max(minScale, maxHeight / drawing.height));
  const description = figure.description ?? { key: `figures:${figure.type}` };

  // A screen that another one covers can report a width of 0.
  const handleLayout = ({ nativeEvent }) => setWidth((previous) => Math.floor(nativeEvent.layout.width) || previous);

  return (
    <Container
      accessible
      accessibilityRole="image"
      accessibilityLabel={speakText(translateMessage(t, description), t)}
      onLayout={handleLayout}
    >
      <Drawing drawing={drawing} scale={scale} />
    </Container>
  );
}

export default memo(Figure);

const Container = styled.View({ alignSelf: 'stretch', alignItems: 'center', overflow: 'hidden' });
