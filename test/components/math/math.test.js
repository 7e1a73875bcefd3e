import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Dimensions, ScrollView, StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { ThemeProvider } from 'styled-components/native';

import { InlineMath, MathText, MathView } from '../../../src/components/math';
import { createI18n } from '../../../src/locales';
import theme from '../../../src/styles/theme';

const POLYNOMIAL = '3x^4 + 2x^3 - 7x^2 - 4x + 2';

function renderMath(element, i18n = createI18n('en')) {
  render(
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={theme}>{element}</ThemeProvider>
    </I18nextProvider>,
  );
}

function setFontScale(fontScale) {
  act(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } }));
}

function setContainerWidth(width) {
  fireEvent(screen.getByRole('math'), 'layout', { nativeEvent: { layout: { width } } });
}

/** Returns the layout, the size and the flattened style of the view that holds the only formula. */
function getGlyphs() {
  const glyphs = screen.UNSAFE_root.find(({ props }) => props.layout && props.size);
  const view = glyphs.find(({ type }) => type === 'View');
  return { ...glyphs.props, style: StyleSheet.flatten(view.props.style) };
}

beforeEach(() => setFontScale(1));

describe('MathView', () => {
  test('is labelled with its speech, leading equals sign included', () => {
    renderMath(<MathView math="x^2 + 5x" hasLeadingEquals />);
    expect(screen.getByRole('math', { name: 'equals x squared plus 5 x' })).toBeOnTheScreen();
  });

  test('draws before its container is measured', () => {
    renderMath(<MathView math="x^2" />);
    expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(1);
  });

  test('draws what changed in the primary color', () => {
    renderMath(<MathView math="11 - 10i" previousMath="11 - 12i + 2i" />);
    const fills = screen.UNSAFE_getAllByType(Path).map(({ props }) => props.fill);
    expect(fills).toEqual([theme.colors.text, theme.colors.primary]);
  });

  test('fits a long formula into a narrow container', () => {
    renderMath(<MathView math={POLYNOMIAL} size={26} />);
    setContainerWidth(150);
    expect(Math.round(getGlyphs().style.width)).toBeLessThanOrEqual(150);
  });

  test('scrolls only a formula that cannot wrap into its container', () => {
    renderMath(<MathView math={`1/(${POLYNOMIAL})`} size={26} />);
    expect(screen.UNSAFE_queryByType(ScrollView)).toBeNull();
    setContainerWidth(150);
    expect(screen.UNSAFE_getByType(ScrollView).props.horizontal).toBe(true);
  });

  test('follows a change of language', async () => {
    const i18n = createI18n('en');
    renderMath(<MathView math="x = 1 or x = 2" />, i18n);
    const englishWidth = getGlyphs().style.width;
    await act(() => i18n.changeLanguage('es'));
    expect(getGlyphs().style.width).toBeLessThan(englishWidth);
  });
});

describe('InlineMath', () => {
  test('shrinks to maxWidth', () => {
    renderMath(<InlineMath math={POLYNOMIAL} size={20} maxWidth={100} />);
    expect(getGlyphs().style.width).toBeCloseTo(100);
  });

  test('draws deferred math without further input', () => {
    renderMath(<InlineMath math="x^2" size={20} isDeferred />);
    expect(screen.UNSAFE_getAllByType(Path)).toHaveLength(1);
  });
});

describe('MathText', () => {
  test('is a single text when it holds no math', () => {
    renderMath(<MathText>Factor completely.</MathText>);
    expect(screen.getByText('Factor completely.')).toBeOnTheScreen();
  });

  test('is one accessible element labelled with its speech', () => {
    renderMath(<MathText>Replace `i^2` with `-1`.</MathText>);
    expect(screen.getByLabelText('Replace i squared with negative 1.').props.accessible).toBe(true);
  });

  test.each(['x', 'x^2', 'a_n', '1/2', 'sqrt(y)'])('puts the baseline of %s on that of the text', (math) => {
    renderMath(<MathText variant="body">{`Use \`${math}\``}</MathText>);
    const { layout, size, style } = getGlyphs();
    const middle = (style.marginTop + style.height + style.marginBottom) / 2;
    expect(style.marginTop + layout.ascent * size - middle).toBeCloseTo(0.35 * theme.typography.body.fontSize);
  });
});

test.each([
  ['MathView', <MathView key="view" math="x" size={20} />],
  ['InlineMath', <InlineMath key="inline" math="x" size={20} />],
  ['MathText', <MathText key="text">Find `x`.</MathText>],
])('%s follows the system font scale', (_, element) => {
  renderMath(element);
  const normalSize = getGlyphs().size;
  setFontScale(1.5);
  expect(getGlyphs().size).toBeCloseTo(1.5 * normalSize);
});
