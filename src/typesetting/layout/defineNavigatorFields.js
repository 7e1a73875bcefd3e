// MathJax reads both fields while it is imported. React Native has a navigator with neither.
if (globalThis.navigator) {
  globalThis.navigator.appVersion ??= '';
  globalThis.navigator.userAgent ??= '';
}
