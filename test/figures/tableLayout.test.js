import { layoutFigure } from '../../src/figures';
import { SAMPLE_FIGURES } from '../support/sampleFigures';

const layoutLayers = (figure) => layoutFigure(figure, { width: 256, language: 'en' }).layers;
const layoutLabels = (figure) => layoutLayers(figure).filter(({ type }) => type === 'label');
const findLabel = (labels, expectedText) => labels.find(({ text }) => text === expectedText);
const getCenterX = ({ left, right }) => (left + right) / 2;

describe('a number line', () => {
  test('without a range labels only its markers, in increasing order', () => {
    const labels = layoutLabels(SAMPLE_FIGURES.schematicNumberLine).sort((first, second) => first.left - second.left);
    expect(labels.map(({ text }) => text)).toEqual(['3 - sqrt(7)', '1/2', '12']);
  });

  test('with a range puts a marker at its value', () => {
    const labels = layoutLabels(SAMPLE_FIGURES.ruledNumberLine);
    const [zeroX, markerX, fourX] = ['0', '5/2', '4'].map((text) => getCenterX(findLabel(labels, text)));
    expect((markerX - zeroX) / (fourX - zeroX)).toBeCloseTo(2.5 / 4);
  });

  test('fills a closed endpoint and leaves an open one hollow', () => {
    const intervals = [{ from: { value: 1, label: '1' }, to: { value: 2, label: '2' }, isToClosed: true }];
    const dots = layoutLayers({ type: 'numberLine', intervals }).filter(({ stroke, fill }) => stroke && fill);
    expect(dots.map(({ fill }) => fill)).toEqual(['surface', 'primary']);
  });
});

describe('a sign chart', () => {
  test('shows 0 only at the boundaries where the expression is defined', () => {
    const labels = layoutLabels(SAMPLE_FIGURES.signChart);
    expect(labels.filter(({ text }) => text === '0').map(getCenterX)).toEqual(
      ['-3', '-1/2'].map((text) => expect.closeTo(getCenterX(findLabel(labels, text)))),
    );
  });

  test('highlights the signs of the selected intervals', () => {
    const resultSigns = layoutLabels(SAMPLE_FIGURES.signChart).slice(-4);
    expect(resultSigns.map(({ color }) => color)).toEqual(['primary', 'text', 'primary', 'primary']);
  });
});

test.each([
  ['syntheticDivision', ['-7', '18', '11']],
  ['longDivision', ['2x^2', '0x^2', '4x^2']],
])('%s aligns %j in one column', (name, texts) => {
  const labels = layoutLabels(SAMPLE_FIGURES[name]);
  expect(new Set(texts.map((text) => findLabel(labels, text).right.toFixed(3))).size).toBe(1);
});
