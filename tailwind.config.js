const path = require('node:path');
const { dark } = require('./src/constants/palettes.json');

const convertToKebabCase = (name) => name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);

/** Each palette entry becomes a color that reads the CSS variable set by `ThemeProvider`. */
const colors = Object.fromEntries(
  Object.keys(dark).map((name) => [convertToKebabCase(name), `rgb(var(--${name}) / <alpha-value>)`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: { chip: '10px', card: '18px', dialog: '24px' },
      borderWidth: { 6: '6px' },
      fontFamily: { mono: ['JetBrainsMono_700Bold'] },
    },
  },
};
