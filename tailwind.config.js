const { COLOR_TOKENS, getColorVariable, toKebabCase } = require('./src/theme/colorTokens');

module.exports = {
  content: { relative: true, files: ['./app/**/*.js', './src/**/*.js'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // These utilities work in the browser preview and do nothing on a phone.
  blocklist: ['grid', 'block', 'inline', 'fixed', 'sticky'],
  corePlugins: {
    space: false,
    divideColor: false,
    divideOpacity: false,
    divideStyle: false,
    divideWidth: false,
    gridColumn: false,
    gridRow: false,
    gridTemplateColumns: false,
    gridTemplateRows: false,
  },
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        COLOR_TOKENS.map((token) => [toKebabCase(token), `var(${getColorVariable(token)})`]),
      ),
    },
    extend: { borderRadius: { field: '16px', card: '24px', lead: '28px', sheet: '32px' } },
  },
};
