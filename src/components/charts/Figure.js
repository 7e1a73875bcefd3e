import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native';

import { layoutFigure } from '../../figures';
import { translateMessage } from '../../locales';
import { speakText } from '../../typesetting';
import Drawing from './Drawing';

/** The width of a card's content on a common phone, used until the container is measured. */
const ESTIMATED_WIDTH = 326;

/** A graph, number line, sign chart or division, centered in its parent's width. Only a graph adapts to maxHeight. */
function Figure({ figure, maxHeight }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const [width, setWidth] = useState(ESTIMATED_WIDTH);
  const drawing = useMemo(
    () => layoutFigure(figure, { width, maxHeight, language }),
    [figure, width, maxHeight, language],
  );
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
      <Drawing drawing={drawing} scale={Math.min(1, width / drawing.width)} />
    </Container>
  );
}

export default memo(Figure);

const Container = styled.View({ alignSelf: 'stretch', alignItems: 'center', overflow: 'hidden' });
