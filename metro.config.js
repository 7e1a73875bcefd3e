const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// MathJax's default font loads glyph ranges over the network. The TeX font is complete in the bundle.
config.resolver.resolveRequest = (context, moduleName, platform) =>
  context.resolveRequest(context, moduleName.replace(/^#default-font\//, '@mathjax/mathjax-tex-font/js/'), platform);

module.exports = config;
