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
