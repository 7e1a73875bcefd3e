const originalNavigator = Object.getOwnPropertyDescriptor(globalThis, 'navigator') ?? { value: undefined };

afterEach(() => Object.defineProperty(globalThis, 'navigator', originalNavigator));

test("typesets under React Native's navigator, which has no appVersion or userAgent", () => {
  Object.defineProperty(globalThis, 'navigator', { value: { product: 'ReactNative' }, configurable: true });
  jest.isolateModules(() => {
    const { typesetMath } = require('../../src/typesetting');
    expect(window.navigator).toEqual({ product: 'ReactNative' });
    expect(typesetMath('x^2 + 1').width).toBeGreaterThan(0);
  });
});

test('does not load MathJax until the first layout', () => {
  const onLoad = jest.fn();
  jest.isolateModules(() => {
    jest.doMock('@mathjax/src/js/output/svg.js', () => {
      onLoad();
      return jest.requireActual('@mathjax/src/js/output/svg.js');
    });
    const { typesetMath } = require('../../src/typesetting');
    expect(onLoad).not.toHaveBeenCalled();
    typesetMath('x');
    expect(onLoad).toHaveBeenCalled();
  });
});
