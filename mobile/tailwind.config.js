const path = require('node:path');

const { fontFamilies, themeColors } = require('./src/theme/tokens');

// ThemeProvider sets one CSS variable for each token, so a class needs no `dark:` counterpart.
const tokenColors = Object.fromEntries(
  Object.keys(themeColors.light).map((token) => [token, `rgb(var(--${token}) / <alpha-value>)`]),
);

// These utilities work in a browser and do nothing, or something else, on a phone.
const browserOnlyPlugins = [
  'backgroundImage',
  'boxShadow',
  'divideColor',
  'divideStyle',
  'divideWidth',
  'float',
  'fontVariantNumeric',
  'fontWeight',
  'gradientColorStops',
  'gridColumn',
  'gridRow',
  'gridTemplateColumns',
  'gridTemplateRows',
  'space',
  'textOverflow',
  'whitespace',
  'wordBreak',
];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  corePlugins: Object.fromEntries(browserOnlyPlugins.map((plugin) => [plugin, false])),
  blocklist: ['grid', 'sticky', 'fixed', 'w-fit', 'h-fit'],
  theme: {
    colors: { transparent: 'transparent', ...tokenColors },
    fontFamily: fontFamilies,
  },
};
