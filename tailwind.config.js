const defaultTheme = require('tailwindcss/defaultTheme');
const colorTokens = require('./src/constants/colorTokens.json');

const PIXELS_PER_REM = 16;

function mapEntries(object, mapEntry) {
  return Object.fromEntries(Object.entries(object).map(mapEntry));
}

function toCssVariables(palette) {
  return mapEntries(palette, ([name, color]) => [`--color-${name}`, color]);
}

function toFontSize(sizePixels, lineHeightPixels) {
  return [sizePixels, lineHeightPixels].map(
    pixels => `${pixels / PIXELS_PER_REM}rem`,
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(colorTokens.light, ([name]) => [
        name,
        `var(--color-${name})`,
      ]),
    },
    // Only font sizes use rem, so the preview's root font size acts as a phone's font scale does.
    fontSize: {
      xs: toFontSize(12, 16),
      sm: toFontSize(13, 18),
      md: toFontSize(14, 20),
      base: toFontSize(15, 22),
      lg: toFontSize(17, 24),
      xl: toFontSize(20, 28),
      '2xl': toFontSize(26, 34),
    },
    spacing: mapEntries(defaultTheme.spacing, ([step, length]) => [
      step,
      length.endsWith('rem')
        ? `${parseFloat(length) * PIXELS_PER_REM}px`
        : length,
    ]),
    borderRadius: {sm: '8px', md: '16px', card: '24px', full: '9999px'},
    // Each weight is its own family, because Android selects a font file by family name.
    fontFamily: {regular: ['Pretendard-Regular'], strong: ['Pretendard-Bold']},
  },
  plugins: [
    ({addBase}) =>
      addBase({
        ':root': toCssVariables(colorTokens.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': toCssVariables(colorTokens.dark),
        },
      }),
  ],
};
