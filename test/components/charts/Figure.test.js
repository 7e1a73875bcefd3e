import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import Svg from 'react-native-svg';
import { ThemeProvider } from 'styled-components/native';

import Figure from '../../../src/components/charts/Figure';
import { createI18n } from '../../../src/locales';
import theme from '../../../src/styles/theme';
import { SAMPLE_FIGURES } from '../../support/sampleFigures';

function renderFigure(figure, language = 'en') {
  render(
    <I18nextProvider i18n={createI18n(language)}>
      <ThemeProvider theme={theme}>
        <Figure figure={figure} maxHeight={240} />
      </ThemeProvider>
    </I18nextProvider>,
  );
}

test('a figure is an image that is labelled with its translated description', () => {
  renderFigure({ ...SAMPLE_FIGURES.ellipse, description: { key: 'figures:numberLine' } }, 'es');
  expect(screen.getByRole('image', { name: 'Recta numérica con la solución marcada.' })).toBeOnTheScreen();
});

test('a figure without a description gets the one of its type', () => {
  renderFigure(SAMPLE_FIGURES.signChart);
  expect(screen.getByRole('image', { name: /^Sign chart/ })).toBeOnTheScreen();
});

test.each(Object.keys(SAMPLE_FIGURES))('%s fits the measured width', (name) => {
  renderFigure(SAMPLE_FIGURES[name]);
  fireEvent(screen.getByRole('image'), 'layout', { nativeEvent: { layout: { width: 252 } } });
  expect(screen.UNSAFE_getByType(Svg).props.width).toBeLessThanOrEqual(252);
});
